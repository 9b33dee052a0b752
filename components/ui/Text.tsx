import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILY, FONT_SIZE, MAX_FONT_SCALE, type ColorName } from '@/utils/theme/tokens';

const LINE_HEIGHT_RATIO = 1.3;

export type TextProps = NativeTextProps & {
  size?: keyof typeof FONT_SIZE;
  weight?: keyof typeof FONT_FAMILY;
  color?: ColorName;
};

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILY[weight],
    fontSize: FONT_SIZE[size],
    lineHeight: Math.round(FONT_SIZE[size] * LINE_HEIGHT_RATIO),
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />
  );
}
