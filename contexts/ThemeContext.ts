import { createContext } from 'react';

import { LIGHT_THEME } from '@/utils/theme/tokens';

export const ThemeContext = createContext(LIGHT_THEME);
