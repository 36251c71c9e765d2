// A request that did not succeed. Its message is fit to show.
import type { ErrorCode } from '@middlewater/core/account';

import { ExplainedError } from '@/services/problems';

type ApiErrorCode = ErrorCode | 'offline';

export class ApiError extends ExplainedError {
  override name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export const hasCode = (error: unknown, ...codes: ApiErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);
