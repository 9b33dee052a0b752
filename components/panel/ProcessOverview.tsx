import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Compass } from '@/components/panel/Compass';
import { ProcessFigures } from '@/components/panel/ProcessFigures';
import { Rotor } from '@/components/panel/Rotor';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/utils/theme/tokens';

const MAX_GRAPHIC_SIZE = 112;
const GRAPHIC_WIDTH_RATIO = 0.24;
const GRAPHIC_HEIGHT_RATIO = 0.2;
/** In a narrower window, at a font scale of 1, the figures do not fit between the graphics. */
const INLINE_FIGURES_MIN_WIDTH = 300;

export function ProcessOverview(): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const graphicSize = Math.min(
    MAX_GRAPHIC_SIZE,
    width * GRAPHIC_WIDTH_RATIO,
    height * GRAPHIC_HEIGHT_RATIO,
  );
  const hasInlineFigures = width >= INLINE_FIGURES_MIN_WIDTH * fontScale;

  return (
    <Card style={styles.card}>
      {!hasInlineFigures && <ProcessFigures />}
      <View style={styles.row}>
        <Rotor size={graphicSize} />
        {hasInlineFigures && <ProcessFigures />}
        <Compass size={graphicSize} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
