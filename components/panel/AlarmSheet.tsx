import { FlashList } from '@shopify/flash-list';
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

/** A longer list fills the screen and is virtualised. */
const MAX_SHORT_LIST_LENGTH = 10;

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

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

type AlarmSheetProps = AlarmState & { onClose: () => void };

export function AlarmSheet({ alarms, ageSeconds, onClose }: AlarmSheetProps): ReactElement {
  const isStale = ageSeconds !== null;
  const isLongList = alarms.length > MAX_SHORT_LIST_LENGTH;

  // Rows are keyed by index, because a controller can raise one code for several components.
  return (
    <Sheet
      title="Active alarms"
      subtitle="In controller time"
      isFullHeight={isLongList}
      onClose={onClose}
    >
      {isStale && (
        <Banner tone="neutral" icon={Clock} title={`This list is ${formatAge(ageSeconds)} old`} />
      )}
      {isLongList ? (
        <FlashList
          data={alarms}
          renderItem={({ item }) => <AlarmRow alarm={item} isStale={isStale} />}
          ItemSeparatorComponent={RowSeparator}
        />
      ) : (
        alarms.map((alarm, index) => <AlarmRow key={index} alarm={alarm} isStale={isStale} />)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  icon: { padding: SPACING.md, borderRadius: RADIUS.card },
  text: { flex: 1 },
  separator: { height: SPACING.md },
});
