// A network on which nothing moves by itself: each request waits until a step decides its fate.
import type { Backend } from './backend';
import type { Fate } from './steps';

type Answer = Awaited<ReturnType<Backend['handle']>>;

interface InFlight {
  reachServer(): Promise<Answer>;
  held?: Answer;
  finish(answer?: Answer): void;
}

const loginPage: Answer = {
  status: 200,
  date: 'Sat, 01 Jan 2000 00:00:00 GMT',
  body: '<h1>Guest Wi-Fi</h1>',
};

// Only the parts that the app reads. A whole Response costs more to build than the server takes to answer.
const asResponse = ({ status, date, body }: Answer) =>
  ({ status, headers: new Map([['Date', date]]), json: async () => JSON.parse(body) }) as unknown as Response;

export function createNetwork(backend: Backend) {
  // Copies of requests that their phones have finished with, and that may yet arrive.
  const strays: InFlight[] = [];

  function connect() {
    const inFlight: InFlight[] = [];
    return {
      isBusy: () => inFlight.length > 0,

      fetch: (url: string, init: RequestInit) =>
        new Promise<Response>((resolve, reject) => {
          inFlight.push({
            reachServer: () => backend.handle(url, init),
            finish: (answer) =>
              answer ? resolve(asResponse(answer)) : reject(new TypeError('No connection')),
          });
        }),

      /** Decides the oldest request. */
      async carry(fate: Fate) {
        const request = inFlight.shift();
        if (!request) return;
        if (fate === 'duplicated' || fate === 'arrivesLate') strays.push(request);
        if (fate === 'requestLost' || fate === 'arrivesLate') return request.finish();
        if (fate === 'loginPage') return request.finish(loginPage);
        request.held ??= await request.reachServer();
        if (fate === 'answerHeld') inFlight.push(request);
        else request.finish(fate === 'answerLost' ? undefined : request.held);
      },

      /** The app has gone, but what it sent is still on its way. */
      abandon() {
        for (const request of inFlight.splice(0)) {
          strays.push(request);
          request.finish();
        }
      },
    };
  }

  async function deliverStray(which: number) {
    await strays.splice(which % strays.length, 1)[0]?.reachServer();
  }

  return { connect, deliverStray };
}

export type Network = ReturnType<typeof createNetwork>;
