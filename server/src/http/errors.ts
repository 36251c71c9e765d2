// Every refusal and failure leaves the server as `{ code, message }`.
import type { ErrorCode } from '@middlewater/core/account';
import { limits } from '@middlewater/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { second } from '../time';

export const statusOf = {
  invalid: 400,
  purchase_refused: 400,
  wrong_code: 401,
  unauthorized: 401,
  reauth_required: 401,
  account_deleted: 401,
  premium_required: 403,
  not_found: 404,
  too_large: 413,
  too_many_requests: 429,
  mail_unavailable: 503,
  unavailable: 503,
} satisfies Record<ErrorCode, number>;

export class ApiError extends Error {
  readonly status: number;
  readonly headers: Record<string, string | number | undefined>;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & Partial<Pick<ApiError, 'status' | 'headers'>> = {},
  ) {
    super(message, options);
    this.status = options.status ?? statusOf[code];
    this.headers = options.headers ?? {};
  }
}

export function tooMany(what: string, now: Date, until: Date) {
  const seconds = Math.max(1, Math.ceil((until.getTime() - now.getTime()) / second));
  const wait = seconds <= 60 ? 'a minute' : `${Math.ceil(seconds / 60)} minutes`;
  return new ApiError('too_many_requests', `Too many ${what}. Try again in ${wait}.`, {
    headers: { 'retry-after': seconds },
  });
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { validation: [issue] = [], statusCode: status = 500 } = error;
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new ApiError('invalid', `${field}: ${issue.message}`);
  }
  if (status === 413)
    return new ApiError('too_large', `body: Send at most ${limits.requestBytes / 1024} KB.`);
  if (status === 415) return new ApiError('invalid', 'content-type: Send application/json.', { status });
  if (status < 500) return new ApiError('invalid', error.message, { status });
  return new ApiError('unavailable', "The server can't answer just now. Try again shortly.", {
    cause: error,
  });
}

/** Sets the reply's status and headers for an error, logs it if the fault is ours, and returns what to say. */
export function explainError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, status, headers, cause } = toApiError(error);
  if (status >= 500) {
    request.log.error({ err: cause, route: `${request.method} ${request.routeOptions.url}` }, code);
  }
  reply.status(status).headers(headers);
  return { code, message };
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  reply.send(explainError(error, request, reply));
}

export function answerNotFound(): never {
  throw new ApiError('not_found', 'There is nothing at this address.');
}
