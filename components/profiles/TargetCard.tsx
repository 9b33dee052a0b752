import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TargetFields } from '@/components/profiles/TargetFields';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findTargetError, TARGET_FIELD_NAMES, useProfileForm } from '@/hooks/useProfileForm';
import { formatTargetSummary, formatTargetTitle } from '@/utils/profiles/targetText';
import { SPACING, TOUCH_SIZE } from '@/utils/theme/tokens';

type TargetCardProps = {
  index: number;
  isExpanded: boolean;
  onToggle: () => void;
  menu: ReactNode;
};

/** Subscribes to its own target only, so that a keystroke renders no other card. */
export function TargetCard({ index, isExpanded, onToggle, menu }: TargetCardProps): ReactElement {
  const { control } = useProfileForm();
  // Names match by prefix, so targets.10 notifies targets.1. With compute, equal values are skipped.
  // The form mutates `values` in place, so only a copy can differ from the next values.
  const target = useWatch({
    control,
    name: `targets.${index}`,
    compute: (values) => ({ ...values }),
  });
  const { errors } = useFormState({
    control,
    name: TARGET_FIELD_NAMES.map((name) => `targets.${index}.${name}` as const),
  });
  const error = findTargetError(errors, index);

  return (
    <Card>
      <View style={styles.header}>
        <Touchable aria-expanded={isExpanded} onPress={() => onToggle()} style={styles.summary}>
          <View style={styles.text}>
            <Text weight="semibold" numberOfLines={isExpanded ? 1 : 3}>
              {formatTargetTitle(target.label, index)}
            </Text>
            {error && !isExpanded ? (
              <FieldError message={error.message} />
            ) : (
              <Text size="caption" color="textMuted" numberOfLines={isExpanded ? 1 : 3}>
                {formatTargetSummary(target)}
              </Text>
            )}
          </View>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
        </Touchable>
        {menu}
      </View>
      {isExpanded && (
        <>
          <Divider />
          <TargetFields index={index} target={target} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE.row,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
