import { createContext } from 'react';

import type { Services } from '@/utils/services';

export const ServicesContext = createContext<Services | null>(null);
