import type { VariableDefinition, VariableSample, VariableValue } from '@/utils/variables/variable';

export type ControllerAddress = { host: string; port: number };

export type Credentials = { login: string; password: string };

export type AccessLevel = 'read' | 'readwrite';

export type ControllerErrorCode =
  /** The caller's signal was aborted. */
  | 'cancelled'
  /** The host is neither private nor confirmed by the user. Nothing was sent. */
  | 'unconfirmedHost'
  /** Timeout, refused connection or lost connection. */
  | 'noResponse'
  | 'notController'
  | 'credentialsRejected'
  | 'tokenRejected'
  /** The controller lacks this optional operation. */
  | 'unsupported'
  | 'invalidResponse'
  | 'responseTooLarge';

export type ControllerResult<Value> =
  { isOk: true; value: Value } | { isOk: false; errorCode: ControllerErrorCode };

export type LoginResponse = {
  token: string;
  accessLevel: AccessLevel;
  serialNumber: string | null;
};

export type VariablesResponse = {
  /** The controller's clock at the time of the response, if the controller reports it. */
  serverTimeMs: number | null;
  /** Excludes variables that the controller omitted or sent in an invalid form. */
  samples: VariableSample[];
};

export type MenuNode = {
  id: string;
  parentId: string | null;
  kind: 'app' | 'group' | 'item';
  name: string;
  variableId: string | null;
};

/** Excludes invalid entries. References between entries are unchecked. */
export type MenuResponse = { nodes: MenuNode[]; definitions: VariableDefinition[] };

export type WriteResponse = { result: 'ok' | 'rejected' | 'denied'; message: string };

export type Alarm = {
  code: string;
  message: string;
  severity: 'stop' | 'warning';
  /** ISO 8601 with the controller's offset. */
  activatedAt: string;
};

export type RequestContext = { token: string; signal: AbortSignal };

/** The protocol boundary. No method rejects or retries. */
export type ControllerClient = {
  /** Sends no credentials. */
  probeController: (signal: AbortSignal) => Promise<ControllerResult<null>>;
  /** Probes first, and sends `credentials` only if a controller answered. */
  logIn: (
    credentials: Credentials,
    signal: AbortSignal,
  ) => Promise<ControllerResult<LoginResponse>>;
  readVariables: (
    variableIds: readonly string[],
    context: RequestContext,
  ) => Promise<ControllerResult<VariablesResponse>>;
  readMenu: (context: RequestContext) => Promise<ControllerResult<MenuResponse>>;
  readAlarms: (context: RequestContext) => Promise<ControllerResult<Alarm[]>>;
  /** After `tokenRejected` or `unconfirmedHost` nothing was applied; after other errors, unknown. */
  writeVariable: (
    variableId: string,
    value: VariableValue,
    context: RequestContext,
  ) => Promise<ControllerResult<WriteResponse>>;
};

export type CreateControllerClient = (address: ControllerAddress) => ControllerClient;
