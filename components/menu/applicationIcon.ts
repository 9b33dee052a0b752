import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import AppWindow from 'lucide-react-native/icons/app-window';
import Cog from 'lucide-react-native/icons/cog';
import Compass from 'lucide-react-native/icons/compass';
import Cpu from 'lucide-react-native/icons/cpu';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import type { MenuGroup } from '@/utils/menu/menu';

const ICON_RULES: { pattern: RegExp; icon: LucideIcon }[] = [
  { pattern: /operating system|firmware/, icon: Cpu },
  { pattern: /pitch|rotor|blade/, icon: Fan },
  { pattern: /yaw|nacelle/, icon: Compass },
  { pattern: /gear|drive ?train/, icon: Cog },
  { pattern: /generator/, icon: Zap },
  { pattern: /grid|converter|transformer/, icon: UtilityPole },
  { pattern: /hydraulic|lubrication|cooling/, icon: Droplets },
  { pattern: /weather|meteo|environment/, icon: Wind },
  { pattern: /safety|alarm/, icon: ShieldAlert },
  { pattern: /monitor|diagnos|vibration/, icon: Activity },
  { pattern: /turbine|control/, icon: Gauge },
];

/** The controller API has no icons, so the name of an application selects a decorative one. */
export function getApplicationIcon({ searchText }: MenuGroup): LucideIcon {
  return ICON_RULES.find(({ pattern }) => pattern.test(searchText))?.icon ?? AppWindow;
}
