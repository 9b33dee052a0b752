import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SPACING } from '@/utils/theme/tokens';

/** The window width, at a font scale of 1, at which a full IP address fits beside a port. */
const MIN_ROW_WINDOW_WIDTH = 340;

type FieldPairProps = {
  firstField: ReactNode;
  secondField: ReactNode;
  /** The width of `firstField` divided by the width of `secondField`. */
  widthRatio: number;
  /** Shown below both fields, at full width. */
  errorMessages: (string | undefined)[];
};

/** Two fields side by side, or stacked on a narrow screen and with large text. */
export function FieldPair({
  firstField,
  secondField,
  widthRatio,
  errorMessages,
}: FieldPairProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WINDOW_WIDTH;

  return (
    <View style={styles.pair}>
      <View style={[styles.fields, isRow && styles.row]}>
        <View style={isRow && { flex: widthRatio }}>{firstField}</View>
        <View style={isRow && styles.secondField}>{secondField}</View>
      </View>
      {errorMessages.map((message) =>
        message ? <FieldError key={message} message={message} /> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.xs },
  fields: { rowGap: SPACING.md, columnGap: SPACING.sm },
  row: { flexDirection: 'row' },
  secondField: { flex: 1 },
});
