import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/utils/theme/tokens';

/** The window width, at a font scale of 1, at which a full IP address fits beside a port. */
const MIN_ROW_WINDOW_WIDTH = 340;

type FieldPairProps = {
  firstField: ReactNode;
  secondField: ReactNode;
  /** The width of `firstField` divided by the width of `secondField`. */
  widthRatio: number;
};

/** Two fields side by side, or stacked where their text would not fit. */
export function FieldPair({ firstField, secondField, widthRatio }: FieldPairProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WINDOW_WIDTH;

  return (
    <View style={[styles.fields, isRow && styles.row]}>
      <View style={isRow && { flex: widthRatio }}>{firstField}</View>
      <View style={isRow && styles.secondField}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: SPACING.md, columnGap: SPACING.sm },
  row: { flexDirection: 'row' },
  secondField: { flex: 1 },
});
