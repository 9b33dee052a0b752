import type {
  Alarm,
  ControllerResult,
  MenuResponse,
  WriteResponse,
} from '@/utils/controller/controllerClient';
import type { Target } from '@/utils/profiles/profile';
import type { SessionStatus } from '@/utils/session/sessionStatus';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';
import type { VariableValue } from '@/utils/variables/variable';
import type { VariableReading } from '@/utils/variables/variableReading';
import type { ReadingsById } from '@/utils/variables/variableStore';

export type SessionTarget = Target & { profileId: string; profileName: string };

/** `timeMs` is in epoch milliseconds on the phone's clock. */
export type PollEvent =
  /** Has a reading for each requested id, with its staleness on arrival. */
  | { type: 'readings'; timeMs: number; readings: ReadingsById }
  /** A poll was missed, or polling stopped. */
  | { type: 'gap'; timeMs: number };

/** The link to one controller, as the menu, the trends, the alarms and the writer use it. */
export type Connection = {
  target: SessionTarget;
  statusStore: ReadonlyStore<SessionStatus>;
  /** Aborted on Disconnect. */
  signal: AbortSignal;
  /** Adds `variableIds` to each poll until the returned function is called. */
  subscribeVariables: (variableIds: readonly string[]) => () => void;
  addPollListener: (listener: (event: PollEvent) => void) => () => void;
  /** Also updates the variable store, where a poll that was sent earlier cannot overwrite it. */
  readVariable: (variableId: string) => Promise<ControllerResult<VariableReading>>;
  readMenu: () => Promise<ControllerResult<MenuResponse>>;
  readAlarms: () => Promise<ControllerResult<Alarm[]>>;
  /** Sends once. After a 401, logs in and still returns `tokenRejected`. */
  writeVariable: (
    variableId: string,
    value: VariableValue,
  ) => Promise<ControllerResult<WriteResponse>>;
  /** Records the user's answer that the controller still belongs to the same turbine. */
  confirmIdentity: () => void;
};
