import { z } from 'zod/v3';

import { PayPalError } from './gateway';

export interface ApiResponse {
  /** The request's method and path, for error messages. */
  operation: string;
  status: number;
  body: unknown;
}

export const linksSchema = z.array(z.object({ rel: z.string(), href: z.string() })).default([]);

const errorSchema = z.object({
  name: z.string().optional(),
  details: z.array(z.object({ issue: z.string() })).optional(),
});

/** Returns the most specific code of an error response. */
export function getIssue(response: ApiResponse): string {
  const error = errorSchema.safeParse(response.body).data;
  return error?.details?.[0]?.issue ?? error?.name ?? `HTTP_${response.status}`;
}

/** Throws `PayPalError` unless the response is a 2xx whose body matches `schema`. */
export function parseSuccess<Body>(
  response: ApiResponse,
  schema: z.ZodType<Body, z.ZodTypeDef, unknown>,
): Body {
  const { operation, status, body } = response;
  if (status >= 300) {
    throw new PayPalError(`${operation} failed: status=${status} issue=${getIssue(response)}`);
  }
  const parsed = schema.safeParse(body);
  if (!parsed.success) {
    throw new PayPalError(`${operation} returned an unexpected body`, { cause: parsed.error });
  }
  return parsed.data;
}
