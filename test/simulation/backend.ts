// The real server on PostgreSQL, called in process. It holds one history's account at a time.
import { signedIn, type SignedIn } from '@middlewater/core/account';
import type { FastifyInstance } from 'fastify';
import pg from 'pg';

import { pageLimits } from '@/server/src/records/sync';
import { startTestServer } from '@/test/server/testServer';

import { phoneCount } from './steps';

type Backup = Record<string, string | null>;

export const email = 'robin@example.com';
const start = Date.parse('2027-01-05T12:00:00Z');
const backedUp = ['accounts', 'records', 'mutations', 'sessions'];

export async function startSimulatedBackend() {
  // Short pages, so that a short history can break off in the middle of a pull.
  pageLimits.records = 6;
  const time = { now: start };
  let app: FastifyInstance;
  let lastCode = '';
  const server = await startTestServer({
    clock: { now: () => new Date(time.now) },
    mailer: { send: async ({ text }) => void (lastCode = /\b\d{6}\b/.exec(text)![0]) },
    extend: (built) => void (app = built),
    logStream: { write() {} },
  });

  // No history crashes PostgreSQL, so none needs to wait for its disk.
  const admin = new pg.Client({ connectionString: server.databaseUrl, options: '-c synchronous_commit=off' });
  await admin.connect();
  await admin.query(`set middlewater.scope = 'all'`);
  const hurried = new WeakSet();
  server.storage.db.pool.on('acquire', (client) => {
    if (!hurried.has(client)) void client.query('set synchronous_commit = off');
    hurried.add(client);
  });

  async function dump(): Promise<Backup> {
    const tables = backedUp.map((table) => `(select json_agg(t)::text from ${table} t) as ${table}`);
    return (await admin.query(`select ${tables.join(', ')}`)).rows[0];
  }

  async function load(rows: Backup) {
    const inserts = backedUp.map((table) => {
      const json = pg.escapeLiteral(rows[table] ?? '[]');
      return `insert into ${table} select * from json_populate_recordset(null::${table}, ${json})`;
    });
    await admin.query(['delete from accounts', 'delete from code_requests', ...inserts].join(';'));
  }

  // Every history starts from this empty account. Signing in afresh each time would take a third of the run.
  const signIns: SignedIn[] = [];
  while (signIns.length <= phoneCount) {
    await server.post('/auth/request', { email });
    signIns.push(signedIn.parse((await server.post('/auth/verify', { email, code: lastCode })).body));
  }
  const emptyAccount = await dump();
  let backup = emptyAccount;

  return {
    time,
    signIns,
    lastCode: () => lastCode,

    async handle(url: string, { method, headers, body }: RequestInit) {
      const answer = await app.inject({ url, method, headers, payload: body } as object);
      if (answer.statusCode >= 500) throw new Error(`${method} ${url} gave ${answer.statusCode}`);
      return { status: answer.statusCode, date: String(answer.headers.date), body: answer.body };
    },

    async backUp() {
      backup = await dump();
    },

    async restore(predatesAccount: boolean) {
      if (predatesAccount) backup = {};
      await load(backup);
      await server.startNewEpoch();
    },

    async startAfresh() {
      await load(emptyAccount);
      backup = emptyAccount;
      time.now = start;
    },

    async stop() {
      await admin.end();
      await server.stop();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startSimulatedBackend>>;
