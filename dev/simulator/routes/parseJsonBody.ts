import type { HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';

/** Throws an `HTTPException` with status 400 if the body does not match `schema`. */
export async function parseJsonBody<Body>(
  request: HonoRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const body = await request.json<unknown>().catch(() => {
    throw new HTTPException(400, { message: 'The request body is not JSON' });
  });
  const result = schema.safeParse(body);
  if (!result.success) throw new HTTPException(400, { message: z.prettifyError(result.error) });
  return result.data;
}
