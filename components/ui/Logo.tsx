import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { LOGO_PATH, LOGO_VIEW_BOX } from '@/utils/theme/logo';

export const Logo = memo(function Logo({ size = 44 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: colors.accentSurface,
      }}
    >
      <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX}>
        <Path d={LOGO_PATH} fill={colors.accent} />
      </Svg>
    </View>
  );
});
