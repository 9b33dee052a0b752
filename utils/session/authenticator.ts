import type {
  ControllerClient,
  ControllerErrorCode,
  ControllerResult,
  Credentials,
  LoginResponse,
  RequestContext,
} from '@/utils/controller/controllerClient';

export const CANCELLED_RESULT: ControllerResult<never> = { isOk: false, errorCode: 'cancelled' };

export type SendAuthenticatedRequest<Value> = (
  context: RequestContext,
) => Promise<ControllerResult<Value>>;

/** Holds the token for one set of credentials and renews it after a 401. */
export type Authenticator = {
  /** Concurrent calls share one login. */
  logIn: () => Promise<ControllerResult<null>>;
  /** After a 401, logs in once and repeats the request. The caller aborts its own `signal`. */
  sendRead: <Value>(
    sendRequest: SendAuthenticatedRequest<Value>,
    signal?: AbortSignal,
  ) => Promise<ControllerResult<Value>>;
  /** Sends once. After a 401, logs in and still returns `tokenRejected`. */
  sendWrite: <Value>(
    sendRequest: SendAuthenticatedRequest<Value>,
  ) => Promise<ControllerResult<Value>>;
  /** Aborts the pending requests. No callback runs afterwards. */
  dispose: () => void;
};

type AuthenticatorOptions = {
  client: ControllerClient;
  credentials: Credentials;
  onLogin: (response: LoginResponse) => void;
  /** The controller refused the credentials, or a token that it had just issued. */
  onRejection: (errorCode: ControllerErrorCode) => void;
};

function isTokenRejected(result: ControllerResult<unknown>): boolean {
  return !result.isOk && result.errorCode === 'tokenRejected';
}

export function createAuthenticator({
  client,
  credentials,
  onLogin,
  onRejection,
}: AuthenticatorOptions): Authenticator {
  const abortController = new AbortController();
  let currentLogin: LoginResponse | null = null;
  let pendingLogin: Promise<ControllerResult<null>> | null = null;

  async function sendLogin(): Promise<ControllerResult<null>> {
    const result = await client.logIn(credentials, abortController.signal);
    pendingLogin = null;
    if (abortController.signal.aborted) return CANCELLED_RESULT;
    if (!result.isOk) {
      if (result.errorCode === 'credentialsRejected') onRejection(result.errorCode);
      return result;
    }
    currentLogin = result.value;
    onLogin(result.value);
    // onLogin disposes of this authenticator if a different turbine answered.
    return abortController.signal.aborted ? CANCELLED_RESULT : { isOk: true, value: null };
  }

  function logIn(): Promise<ControllerResult<null>> {
    pendingLogin ??= sendLogin();
    return pendingLogin;
  }

  async function renewLogin(expiredLogin: LoginResponse | null): Promise<ControllerResult<null>> {
    if (abortController.signal.aborted) return CANCELLED_RESULT;
    // A slow request can return its 401 after another request has already renewed the token.
    const isRenewed = currentLogin !== expiredLogin && pendingLogin === null;
    return isRenewed ? { isOk: true, value: null } : logIn();
  }

  async function sendWithToken<Value>(
    sendRequest: SendAuthenticatedRequest<Value>,
    signal: AbortSignal,
  ): Promise<ControllerResult<Value>> {
    const isCancelled = (): boolean => signal.aborted || abortController.signal.aborted;
    if (currentLogin === null || isCancelled()) return CANCELLED_RESULT;
    const result = await sendRequest({ token: currentLogin.token, signal });
    return isCancelled() ? CANCELLED_RESULT : result;
  }

  return {
    logIn,
    async sendRead(sendRequest, signal = abortController.signal) {
      const firstLogin = currentLogin;
      const firstResult = await sendWithToken(sendRequest, signal);
      if (!isTokenRejected(firstResult)) return firstResult;

      const loginResult = await renewLogin(firstLogin);
      if (!loginResult.isOk) return loginResult;

      const secondResult = await sendWithToken(sendRequest, signal);
      if (isTokenRejected(secondResult)) onRejection('tokenRejected');
      return secondResult;
    },
    async sendWrite(sendRequest) {
      const login = currentLogin;
      const result = await sendWithToken(sendRequest, abortController.signal);
      if (isTokenRejected(result)) await renewLogin(login);
      return result;
    },
    dispose: () => abortController.abort(),
  };
}
