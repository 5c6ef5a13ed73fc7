import type { z } from 'zod/v3';

import type { CallableName, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { removeLoneSurrogates } from '@/lib/text';
import { isErrorReason } from '@/locales/errorText';

import type { Caller } from './authorization';
import type { ServerContext } from './context';

export type Callable<Response> = (
  context: ServerContext,
  caller: Caller | null,
  data: unknown,
) => Promise<Response>;

export type Callables<Names extends CallableName> = {
  [Name in Names]: Callable<CallableResponse<Name>>;
};

interface CallableDefinition<Principal, Request, Response> {
  schema: z.ZodType<Request, z.ZodTypeDef, unknown>;
  authorize: (context: ServerContext, caller: Caller) => Promise<Principal>;
  handle: (context: ServerContext, principal: Principal, request: Request) => Promise<Response>;
}

function toRequestError({ issues: [issue] }: z.ZodError): RequestError {
  const reason = isErrorReason(issue?.message) ? issue.message : 'invalid_request';
  return new RequestError(reason, { field: issue?.path.join('.') ?? '' });
}

function sanitizeStrings(data: unknown): unknown {
  return JSON.parse(JSON.stringify(data ?? null), (_key, value: unknown) =>
    typeof value === 'string' ? removeLoneSurrogates(value) : value,
  );
}

/** Every callable authenticates, authorizes and parses before its handler runs. */
export function defineCallable<Principal, Request, Response>({
  schema,
  authorize,
  handle,
}: CallableDefinition<Principal, Request, Response>): Callable<Response> {
  return async (context, caller, data) => {
    if (!caller) throw new RequestError('unauthenticated');
    const principal = await authorize(context, caller);
    const parsed = schema.safeParse(sanitizeStrings(data));
    if (!parsed.success) throw toRequestError(parsed.error);
    return handle(context, principal, parsed.data);
  };
}
