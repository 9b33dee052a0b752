import { useContext } from 'react';

import { ThemeContext } from '@/contexts/ThemeContext';
import type { Theme } from '@/utils/theme/tokens';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
