import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getSeverityAppearance } from '@/components/panel/alarmSeverity';
import { AlarmSheet } from '@/components/panel/AlarmSheet';
import { StaleAge } from '@/components/session/StaleAge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import type { AlarmState } from '@/utils/alarms/alarmStore';
import type { Alarm } from '@/utils/controller/controllerClient';
import { RADIUS, SPACING } from '@/utils/theme/tokens';
import { formatAge } from '@/utils/variables/formatAge';

type AlarmBannerProps = AlarmState & { mostSevereAlarm: Alarm };

function AlarmBanner({ mostSevereAlarm, alarms, ageSeconds }: AlarmBannerProps): ReactElement {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, icon, foreground, background } = getSeverityAppearance(
    mostSevereAlarm,
    ageSeconds !== null,
  );
  const otherAlarmsText = alarms.length > 1 ? `and ${alarms.length - 1} more` : null;
  const ageText = ageSeconds === null ? null : `${formatAge(ageSeconds)} old`;

  return (
    <>
      <Touchable
        aria-label={[`${label} alarm: ${mostSevereAlarm.message}`, otherAlarmsText, ageText]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint="Opens the list of active alarms"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.banner, { backgroundColor: colors[background] }]}
      >
        <Icon icon={icon} color={foreground} />
        <View style={styles.text}>
          <Text weight="semibold" color={foreground}>
            {mostSevereAlarm.message}
          </Text>
          {otherAlarmsText !== null && (
            <Text size="caption" color={foreground}>
              {otherAlarmsText}
            </Text>
          )}
        </View>
        {ageSeconds !== null && <StaleAge ageSeconds={ageSeconds} />}
        <Icon icon={ChevronRight} color={foreground} />
      </Touchable>
      {isSheetOpen && (
        <AlarmSheet alarms={alarms} ageSeconds={ageSeconds} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** The banner and its sheet disappear with the last alarm. */
export function ActiveAlarms(): ReactElement | null {
  const { alarmStore } = useSession();
  const alarms = useStore(alarmStore, (state) => state.alarms);
  const ageSeconds = useStore(alarmStore, (state) => state.ageSeconds);
  const [mostSevereAlarm] = alarms;

  if (mostSevereAlarm === undefined) return null;
  return <AlarmBanner mostSevereAlarm={mostSevereAlarm} alarms={alarms} ageSeconds={ageSeconds} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
