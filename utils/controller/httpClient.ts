import type { z } from 'zod';

import type {
  ControllerAddress,
  ControllerClient,
  ControllerResult,
  CreateControllerClient,
  VariablesResponse,
} from '@/utils/controller/controllerClient';
import {
  createHttpTransport,
  formatUrl,
  type HttpResponse,
  type HttpTransportOptions,
  type SendRequest,
} from '@/utils/controller/httpTransport';
import {
  alarmsResponseSchema,
  loginResponseSchema,
  menuResponseSchema,
  variablesResponseSchema,
  writeRefusalSchema,
  writeResponseSchema,
} from '@/utils/controller/responseSchemas';
import { splitVariableIds } from '@/utils/controller/splitVariableIds';

const VARIABLES_PATH = '/variables';

// A menu can have several megabytes, which a park link does not carry within the request timeout.
const MENU_BODY_TIMEOUT_MS = 120_000;

// Routers and web servers ask for a password with these schemes; a controller uses Bearer.
const PASSWORD_CHALLENGE_PATTERN = /(^|,)\s*(Basic|Digest|NTLM|Negotiate)(\s|,|$)/i;

/** Returns undefined, which no JSON text produces, if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    // trim removes a byte order mark, which expo/fetch keeps and JSON.parse rejects.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

function isControllerProbeResponse({ status, text, getHeader }: HttpResponse): boolean {
  if (status !== 401) return false;
  if (PASSWORD_CHALLENGE_PATTERN.test(getHeader('www-authenticate'))) return false;
  if (text.trim() !== '') return parseJson(text) !== undefined;
  // On Android, text is also empty if the connection was lost after a web page's headers.
  return getHeader('content-length') === '0' || !/html/i.test(getHeader('content-type'));
}

function parseResult<Value>(
  result: ControllerResult<HttpResponse>,
  schema: z.ZodType<Value>,
): ControllerResult<Value> {
  if (!result.isOk) return result;
  const { status, text } = result.value;
  if (status === 401) return { isOk: false, errorCode: 'tokenRejected' };
  if (status !== 200) return { isOk: false, errorCode: 'invalidResponse' };
  const body = schema.safeParse(parseJson(text));
  if (!body.success) return { isOk: false, errorCode: 'invalidResponse' };
  return { isOk: true, value: body.data };
}

function mergeBatchResults(
  results: ControllerResult<VariablesResponse>[],
): ControllerResult<VariablesResponse> {
  const merged: VariablesResponse = { serverTimeMs: null, samples: [] };
  for (const result of results) {
    if (!result.isOk) return result;
    const { serverTimeMs, samples } = result.value;
    merged.samples.push(...samples);
    // The latest serverTime can overstate a sample's age but never understate it.
    if (serverTimeMs !== null) {
      merged.serverTimeMs = Math.max(serverTimeMs, merged.serverTimeMs ?? serverTimeMs);
    }
  }
  return { isOk: true, value: merged };
}

function createHttpClient(sendRequest: SendRequest, address: ControllerAddress): ControllerClient {
  async function probeController(signal: AbortSignal): Promise<ControllerResult<null>> {
    const result = await sendRequest(address, { method: 'GET', path: VARIABLES_PATH, signal });
    if (!result.isOk && result.errorCode !== 'responseTooLarge') return result;
    if (result.isOk && isControllerProbeResponse(result.value)) return { isOk: true, value: null };
    return { isOk: false, errorCode: 'notController' };
  }

  return {
    probeController,

    async logIn({ login, password }, signal) {
      const probeResult = await probeController(signal);
      if (!probeResult.isOk) return probeResult;
      const body = { login, password };
      const result = await sendRequest(address, { method: 'POST', path: '/login', body, signal });
      if (result.isOk && [401, 403].includes(result.value.status)) {
        return { isOk: false, errorCode: 'credentialsRejected' };
      }
      return parseResult(result, loginResponseSchema);
    },

    async readVariables(variableIds, context) {
      const batches = splitVariableIds(variableIds, formatUrl(address, VARIABLES_PATH));
      const results = await Promise.all(
        batches.map((id) =>
          sendRequest(address, { method: 'GET', path: VARIABLES_PATH, query: { id }, ...context }),
        ),
      );
      return mergeBatchResults(
        results.map((result) => parseResult(result, variablesResponseSchema)),
      );
    },

    async readMenu(context) {
      const result = await sendRequest(address, {
        method: 'GET',
        path: '/menu',
        bodyTimeoutMs: MENU_BODY_TIMEOUT_MS,
        ...context,
      });
      return parseResult(result, menuResponseSchema);
    },

    async readAlarms(context) {
      const result = await sendRequest(address, { method: 'GET', path: '/alarms', ...context });
      if (result.isOk && result.value.status === 404) {
        return { isOk: false, errorCode: 'unsupported' };
      }
      return parseResult(result, alarmsResponseSchema);
    },

    async writeVariable(variableId, value, context) {
      const body = { variableId, value };
      const result = await sendRequest(address, {
        method: 'POST',
        path: '/write',
        body,
        ...context,
      });
      if (!result.isOk) return result;
      const { status, text } = result.value;
      const isRefusal = status >= 400 && status < 500 && status !== 401;
      if (!isRefusal) return parseResult(result, writeResponseSchema);
      const { message } = writeRefusalSchema.parse(parseJson(text));
      return { isOk: true, value: { result: status === 403 ? 'denied' : 'rejected', message } };
    },
  };
}

/** Clients for the JSON over HTTP protocol of docs/controller-api.md. */
export function createHttpClientFactory(options: HttpTransportOptions): CreateControllerClient {
  const sendRequest = createHttpTransport(options);
  return (address) => createHttpClient(sendRequest, address);
}
