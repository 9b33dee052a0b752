import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSeverityAppearance } from '@/components/panel/alarmSeverity';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { AlarmState } from '@/utils/alarms/alarmStore';
import { formatActivationTime } from '@/utils/alarms/formatActivationTime';
import type { Alarm } from '@/utils/controller/controllerClient';
import { RADIUS, SPACING } from '@/utils/theme/tokens';
import { formatAge } from '@/utils/variables/formatAge';

function AlarmRow({ alarm, isStale }: { alarm: Alarm; isStale: boolean }): ReactElement {
  const { colors } = useTheme();
  const { label, icon, foreground, background } = getSeverityAppearance(alarm, isStale);

  return (
    <View accessible style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={22} color={foreground} />
      </View>
      <View style={styles.text}>
        <Text size="caption" weight="semibold" color={foreground}>
          {label} · Code {alarm.code}
        </Text>
        <Text weight="medium" color={isStale ? 'textMuted' : 'text'}>
          {alarm.message}
        </Text>
        <Text size="caption" color="textMuted">
          Since {formatActivationTime(alarm.activatedAt)}
        </Text>
      </View>
    </View>
  );
}

type AlarmSheetProps = AlarmState & { onClose: () => void };

export function AlarmSheet({ alarms, ageSeconds, onClose }: AlarmSheetProps): ReactElement {
  return (
    <Sheet title="Active alarms" subtitle="In controller time" onClose={onClose}>
      {ageSeconds !== null && (
        <Banner tone="neutral" icon={Clock} title={`This list is ${formatAge(ageSeconds)} old`} />
      )}
      {/* A code is not unique: a controller can raise it for several components. */}
      {alarms.map((alarm, index) => (
        <AlarmRow key={index} alarm={alarm} isStale={ageSeconds !== null} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  icon: { padding: SPACING.md, borderRadius: RADIUS.card },
  text: { flex: 1 },
});
