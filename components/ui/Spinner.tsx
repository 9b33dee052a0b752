import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/utils/theme/tokens';

type SpinnerProps = { size?: 'small' | 'large'; color?: ColorName };

export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors[color]} />;
}
