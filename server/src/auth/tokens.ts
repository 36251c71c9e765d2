// Everything that TOKEN_SECRET signs: access tokens, refresh tokens and the hashes of sign-in codes.
import { jwtVerify, SignJWT } from 'jose';
import { LruMap } from 'toad-cache';

import type { Clock } from '../context';
import { hmac } from '../encryption/cipher';
import { after, minute, second } from '../time';

const accessLifetime = 10 * minute;

export interface Caller {
  accountId: string;
  /** When a code was entered, in milliseconds. A refresh carries it over unchanged. */
  signedInAt: number;
  /** Missing from an access token that version 1.0.0 issued, which lasts its ten minutes regardless. */
  sessionId?: string;
}

/** It has no expiry of its own, so that it can name a deleted account however late it is shown. */
export interface RefreshClaims extends Caller {
  sessionId: string;
  generation: number;
  secret: string;
}

type AccessClaims = Caller & { exp: number };

export type Tokens = ReturnType<typeof createTokens>;

export function createTokens(tokenSecret: string, clock: Clock) {
  const accessKey = hmac(tokenSecret, 'access');
  const refreshKey = hmac(tokenSecret, 'refresh');
  // Checking a signature costs more than storing an edit does, and a phone shows one token many times.
  const checked = new LruMap<AccessClaims>(50_000);

  const unsigned = ({ accountId, ...claims }: Caller) =>
    new SignJWT(claims).setSubject(accountId).setProtectedHeader({ alg: 'HS256' });

  const read = <Claims extends Caller>(token: string, key: Buffer) =>
    jwtVerify<Claims & { sub: string }>(token, key, { algorithms: ['HS256'], currentDate: clock.now() }).then(
      ({ payload }): Claims => ({ ...payload, accountId: payload.sub }),
      () => undefined,
    );

  return {
    async issue({ accountId, signedInAt, sessionId, generation, secret }: RefreshClaims) {
      const refreshClaims: RefreshClaims = { accountId, signedInAt, sessionId, generation, secret };
      return {
        accessToken: await unsigned({ accountId, signedInAt, sessionId })
          .setIssuedAt(clock.now())
          .setExpirationTime(after(clock.now(), accessLifetime))
          .sign(accessKey),
        refreshToken: await unsigned(refreshClaims).sign(refreshKey),
      };
    },

    async readAccess(token: string): Promise<Caller | undefined> {
      const known = checked.get(token);
      if (known) return known.exp * second > clock.now().getTime() ? known : undefined;
      const claims = await read<AccessClaims>(token, accessKey);
      if (claims) checked.set(token, claims);
      return claims;
    },

    readRefresh: (token: string) => read<RefreshClaims>(token, refreshKey),

    /** A token has one successor, so a refresh that is repeated or overtaken gets the same answer. */
    successorOf: (claims: RefreshClaims): RefreshClaims => ({
      ...claims,
      generation: claims.generation + 1,
      secret: hmac(tokenSecret, `successor ${claims.secret}`).toString('base64url'),
    }),

    hashCode: (email: string, code: string) => hmac(tokenSecret, `code ${code} ${email}`),
  };
}
