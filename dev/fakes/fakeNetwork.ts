import type { ControllerAddress } from '@/utils/controller/controllerClient';
import type { FetchFunction } from '@/utils/platform/dependencies';

type RecordedRequest = {
  url: string;
  /** Excludes the query string. */
  path: string;
  method: string;
  /** Keyed by lower-case header name. */
  headers: Record<string, string>;
  body: string;
  /** From the second argument of `fetch` only: React Native's `Request` drops this option. */
  redirect: RequestInit['redirect'];
  /** From the second argument of `fetch` only, like `redirect`. */
  credentials: RequestInit['credentials'];
  sentAtMs: number;
  /** Null until the request is answered or aborted. */
  finishedAtMs: number | null;
};

type RequestHandler = (request: Request) => Response | Promise<Response>;

type FakeNetwork = {
  /** A request to an address without a server stays pending until its signal aborts. */
  fetch: FetchFunction;
  /** Replaces any server at `address`. */
  addServer: (address: ControllerAddress, handler: RequestHandler) => void;
  requests: RecordedRequest[];
};

const DEFAULT_HTTP_PORT = 80;

function createAbortError(): Error {
  return Object.assign(new Error('The request signal was aborted'), { name: 'AbortError' });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(createAbortError()));
  });
}

function createRecord(request: Request, init: RequestInit | undefined): RecordedRequest {
  return {
    url: request.url,
    path: new URL(request.url).pathname,
    method: request.method,
    headers: Object.fromEntries(request.headers),
    body: '',
    redirect: init?.redirect,
    credentials: init?.credentials,
    sentAtMs: Date.now(),
    finishedAtMs: null,
  };
}

export function createFakeNetwork(): FakeNetwork {
  const handlersByAddress = new Map<string, RequestHandler>();
  const requests: RecordedRequest[] = [];
  // Node links a Request to its caller's signal weakly. Without a strong reference here, garbage
  // collection would stop the abort of an unanswered request from arriving.
  const pendingInputs = new Map<Request, string | Request>();

  async function deliverRequest(request: Request, record: RecordedRequest): Promise<Response> {
    record.body = await request.clone().text();
    const { hostname, port } = new URL(request.url);
    const handler = handlersByAddress.get(`${hostname}:${port || DEFAULT_HTTP_PORT}`);
    return handler ? handler(request) : new Promise(() => {});
  }

  return {
    requests,
    addServer({ host, port }, handler) {
      handlersByAddress.set(`${host}:${port}`, handler);
    },
    async fetch(input, init) {
      const request = new Request(input, init);
      if (request.signal.aborted) throw createAbortError();

      const record = createRecord(request, init);
      requests.push(record);
      pendingInputs.set(request, input);
      try {
        return await Promise.race([rejectOnAbort(request.signal), deliverRequest(request, record)]);
      } finally {
        record.finishedAtMs = Date.now();
        pendingInputs.delete(request);
      }
    },
  };
}
