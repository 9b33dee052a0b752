import { createContext } from 'react';

import type { Session } from '@/utils/session/session';

export const SessionContext = createContext<Session | null>(null);
