// Calls the API. An answer counts only if it has the API's own shape, since a Wi-Fi login page says 200 too.
import { apiError, type ErrorCode } from '@middlewater/core/account';
import type { z } from 'zod';

import type { DataServices } from '@/types/services';

import { ApiError } from './ApiError';

export interface Call<Answer> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: unknown;
  /** The status of success, when it is not 200. */
  status?: number;
  answer: z.ZodType<Answer>;
}

export type Send = <Answer>(call: Call<Answer>) => Promise<Answer>;

const timeoutMs = 20_000;
// The Date header counts whole seconds and takes a while to arrive, so a smaller difference means nothing.
const clockToleranceMs = 5_000;

const offline = () =>
  new ApiError('offline', "We can't reach Middlewater. Check your connection and try again.");

function failure(status: number, body: unknown) {
  const { data } = apiError.safeParse(body);
  if (data && status >= 400) return new ApiError(data.code as ErrorCode, data.message);
  if (status < 500 || status === 511) return offline();
  return new ApiError('unavailable', "Middlewater isn't answering just now. Please try again in a moment.");
}

export const bearer = (accessToken: string) => ({ Authorization: `Bearer ${accessToken}` });

export function createHttp({ apiUrl, fetch, clock }: DataServices) {
  let serverLeadMs: number | null = null;

  async function exchange({ method, path, body }: Call<unknown>, accessToken?: string) {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(apiUrl + path, {
        method,
        signal: abort.signal,
        body: JSON.stringify(body),
        headers: {
          ...(body === undefined ? {} : { 'Content-Type': 'application/json' }),
          ...(accessToken ? bearer(accessToken) : {}),
        },
      });
      const json: unknown = await response.json().catch(() => undefined);
      return { response, json };
    } catch {
      throw offline();
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /** How far the server's clock is ahead of this phone's. Null until the server has answered. */
    serverLeadMs: () => serverLeadMs,

    async send<Answer>(call: Call<Answer>, accessToken?: string): Promise<Answer> {
      const sentAt = clock.now().getTime();
      const { response, json } = await exchange(call, accessToken);
      const answer = response.status === (call.status ?? 200) ? call.answer.safeParse(json) : undefined;
      if (!answer?.success) throw failure(response.status, json);

      const now = clock.now().getTime();
      const lead = Date.parse(response.headers.get('Date') ?? '') - now;
      // An answer that waited while the app was suspended says nothing about the time now.
      if (!Number.isNaN(lead) && now - sentAt < clockToleranceMs) {
        serverLeadMs = Math.abs(lead) > clockToleranceMs ? lead : 0;
      }
      return answer.data;
    },
  };
}

export type Http = ReturnType<typeof createHttp>;
