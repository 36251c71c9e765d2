// `npm run simulate -- --histories 10000 --seed 1 --jobs 4`. Each job has its own server and database.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import fc from 'fast-check';
import { z } from 'zod';

import { startSimulatedBackend } from './backend';
import { playHistory } from './history';
import { histories } from './steps';

// Each batch takes the next seed, so the histories don't depend on the number of jobs.
const batchSize = 250;

const count = z.coerce.number().int().positive();
const text = { type: 'string' } as const;
const options = z
  .object({
    histories: count.default(10_000),
    seed: count.default(1),
    jobs: count.default(availableParallelism()),
  })
  .parse(parseArgs({ options: { histories: text, seed: text, jobs: text } }).values);

async function work(job: number) {
  // Ctrl-C reaches every job, and each has a database to drop.
  let isInterrupted = false;
  process.on('SIGINT', () => (isInterrupted = true));
  let hasFailed = false;
  const backend = await startSimulatedBackend();
  try {
    for (let batch = job; batch * batchSize < options.histories; batch += options.jobs) {
      const numRuns = Math.min(batchSize, options.histories - batch * batchSize);
      const played: string[][] = [];
      const keepsItsPromise = fc.asyncProperty(histories, async (steps) => {
        if (isInterrupted) throw new fc.PreconditionFailure(true);
        await playHistory(backend, steps).catch((error) => {
          // Shrinking takes minutes, so say so at once.
          if (!hasFailed) console.error(`${error.message}\nShrinking ${JSON.stringify(steps)}`);
          hasFailed = true;
          throw error;
        });
        played.push(steps.map((step) => step.do));
      });
      await fc.assert(keepsItsPromise, { numRuns, seed: options.seed + batch, markInterruptAsFailure: true });
      process.send!(played);
    }
  } catch (error) {
    if (!isInterrupted) console.error(error);
  } finally {
    await backend.stop();
    process.disconnect();
  }
}

async function oversee() {
  const stepCounts: Record<string, number> = {};
  let passed = 0;
  function report(played: string[][]) {
    for (const step of played.flat()) stepCounts[step] = (stepCounts[step] ?? 0) + 1;
    console.log(`${(passed += played.length)} histories, ${Math.round(process.uptime())} s`);
  }
  const jobs = Array.from({ length: options.jobs }, (_, job) =>
    fork(__filename, process.argv.slice(2), { env: { ...process.env, SIMULATION_JOB: String(job) } }),
  );
  await Promise.all(jobs.map((job) => once(job.on('message', report), 'close')));

  console.table(stepCounts);
  console.log(
    `${passed} of ${options.histories} histories ended with nothing lost, back from deletion or different.`,
  );
  if (passed < options.histories) process.exitCode = 1;
}

void (process.env.SIMULATION_JOB ? work(Number(process.env.SIMULATION_JOB)) : oversee());
