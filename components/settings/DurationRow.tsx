import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useSettingsChange } from '@/hooks/useSettingsChange';
import {
  getNextDurationMs,
  type DurationSetting,
  type StepDirection,
} from '@/utils/settings/durationSteps';
import { SPACING, TOUCH_SIZE } from '@/utils/theme/tokens';

/** At font scale 1. If the text would be narrower, the stepper wraps below it. */
const MIN_TEXT_WIDTH = 130;

type StepButtonProps = { setting: DurationSetting; direction: StepDirection; label: string };

function StepButton({ setting, direction, label }: StepButtonProps): ReactElement {
  const { settingsStore } = useServices();
  const settings = useSettings();
  const awaitChange = useSettingsChange();

  function stepDuration(): void {
    // Steps from the stored value, not the rendered one, so that each of several fast taps counts.
    const change = settingsStore.update((storedSettings) => ({
      ...storedSettings,
      [setting]: getNextDurationMs(storedSettings, setting, direction),
    }));
    void awaitChange(change);
  }

  return (
    <IconButton
      icon={direction === 'increase' ? Plus : Minus}
      label={label}
      color="accent"
      backgroundColor="accentSurface"
      isDisabled={getNextDurationMs(settings, setting, direction) === settings[setting]}
      onPress={stepDuration}
    />
  );
}

type DurationRowProps = { setting: DurationSetting; title: string; description: string };

export function DurationRow({ setting, title, description }: DurationRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const durationText = `${useSettings()[setting] / 1000} s`;
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        <Text weight="medium">{title}</Text>
        <Text size="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <View style={styles.stepper}>
        <StepButton
          setting={setting}
          direction="decrease"
          label={`Decrease ${title.toLowerCase()}`}
        />
        <Text
          aria-label={`${title}, ${durationText}`}
          aria-live="polite"
          size="title"
          weight="semibold"
          style={{ minWidth: TOUCH_SIZE.minimum * fontScale, textAlign: 'center' }}
        >
          {durationText}
        </Text>
        <StepButton
          setting={setting}
          direction="increase"
          label={`Increase ${title.toLowerCase()}`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
