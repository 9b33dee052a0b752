import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/utils/theme/tokens';

/** The window width, at a font scale of 1, at which a full IP address fits beside a port. */
const MIN_ROW_WINDOW_WIDTH = 340;

type FieldPairProps = {
  firstField: ReactNode;
  firstErrorMessage: string | undefined;
  secondField: ReactNode;
  secondErrorMessage: string | undefined;
  /** The width of `firstField` divided by the width of `secondField`. */
  widthRatio: number;
};

/** Two fields side by side above full-width errors, or stacked where the text would not fit. */
export function FieldPair({
  firstField,
  firstErrorMessage,
  secondField,
  secondErrorMessage,
  widthRatio,
}: FieldPairProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WINDOW_WIDTH;
  const firstError = firstErrorMessage ? <FieldError message={firstErrorMessage} /> : null;

  return (
    <View style={styles.group}>
      <View style={[styles.fields, isRow && styles.row]}>
        <View style={[styles.group, isRow && { flex: widthRatio }]}>
          {firstField}
          {!isRow && firstError}
        </View>
        <View style={isRow && styles.secondField}>{secondField}</View>
      </View>
      {isRow && firstError}
      {secondErrorMessage ? <FieldError message={secondErrorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  fields: { rowGap: SPACING.md, columnGap: SPACING.sm },
  row: { flexDirection: 'row' },
  secondField: { flex: 1 },
});
