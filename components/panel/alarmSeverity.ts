import type { LucideIcon } from 'lucide-react-native';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Alarm } from '@/utils/controller/controllerClient';
import { TONE_COLORS, type ColorName } from '@/utils/theme/tokens';

type SeverityAppearance = {
  label: string;
  icon: LucideIcon;
  foreground: ColorName;
  background: ColorName;
};

const SEVERITY_APPEARANCES: Record<Alarm['severity'], SeverityAppearance> = {
  stop: { label: 'Stop', icon: OctagonX, ...TONE_COLORS.danger },
  warning: { label: 'Warning', icon: TriangleAlert, ...TONE_COLORS.warning },
};

export function getSeverityAppearance(alarm: Alarm, isStale: boolean): SeverityAppearance {
  const appearance = SEVERITY_APPEARANCES[alarm.severity];
  return isStale
    ? { ...appearance, foreground: 'textMuted', background: 'surfaceMuted' }
    : appearance;
}
