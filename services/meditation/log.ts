// A sitting's seconds are noted on the phone as they pass, and become one synced log when it is over.
import type { MeditationLog } from '@middlewater/core/records/activity';

import type { RecordStore } from '@/services/records/store';

import type { Sitting } from './sitting';

const prefix = 'sitting/';
const noteEverySeconds = 5;

/** If the save fails the note stays, and the next launch tries again. */
async function saveNoted(store: RecordStore, name: string) {
  const log = store.local.get<MeditationLog>(name);
  if (!log) return;
  await store.save('meditation-logs', log.id, log).then(
    () => store.local.set(name, null),
    () => undefined,
  );
}

export function keepLog(
  store: RecordStore,
  sitting: Sitting,
  describe: () => Pick<MeditationLog, 'id' | 'sessionId' | 'soundscapeId' | 'plannedMinutes' | 'date'>,
) {
  const name = prefix + describe().id;
  let noted = 0;
  const stop = sitting.state.subscribe(({ phase, elapsed }) => {
    const step = phase === 'playing' ? noteEverySeconds : 1;
    const listenedSeconds = Math.floor(elapsed / step) * step;
    if (listenedSeconds > noted) {
      noted = listenedSeconds;
      store.local.set(name, { ...describe(), listenedSeconds });
    }
    if (phase !== 'over') return;
    stop();
    void saveNoted(store, name);
  });
}

/** Logs the sittings that were under way when the app was killed. */
export async function saveInterrupted(store: RecordStore) {
  for (const name of store.local.names()) if (name.startsWith(prefix)) await saveNoted(store, name);
}
