// Background work that lives as long as the server does.
import type { FastifyInstance } from 'fastify';

/** Runs a task at the start and at each interval, never twice at once. Returns a way to run it early. */
export function repeat(server: FastifyInstance, interval: number, name: string, task: () => Promise<void>) {
  let timer: ReturnType<typeof setInterval> | undefined;
  let running: Promise<void> | undefined;

  function run() {
    running ??= task()
      .catch((err: unknown) => server.log.warn({ err }, `${name} failed, and will be tried again`))
      .finally(() => (running = undefined));
  }

  server.addHook('onListen', async () => {
    timer = setInterval(run, interval);
    run();
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
  return run;
}
