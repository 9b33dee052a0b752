import { useStore } from 'zustand';

import { SessionContext } from '@/contexts/SessionContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useServices } from '@/hooks/useServices';
import type { Session } from '@/utils/session/session';
import type { SessionStatus } from '@/utils/session/sessionStatus';

/** For components inside a `SessionContext`, which Turbine home provides. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useCurrentSession(): Session | null {
  return useStore(useServices().sessionManager, (state) => state.session);
}

/** `selector` must return a primitive or a stable reference. */
export function useSessionStatus<Slice>(selector: (status: SessionStatus) => Slice): Slice {
  return useStore(useSession().connection.statusStore, selector);
}
