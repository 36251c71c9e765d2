// Birdsong as whistled notes. Each kind keeps its own manner, and never sings the same phrase twice.
import type { Chance } from '../synth/chance';
import { ease, mixInto, phasor, render, type Signal } from '../synth/signal';

interface Note {
  fromHz: number;
  toHz: number;
  seconds: number;
  pause: number;
  gain: number;
  /** How far the pitch shakes, as a share of itself. */
  quaver?: number;
}

type Song = (chance: Chance) => Note[];

const several = (chance: Chance, fewest: number, most: number) =>
  Array.from({ length: Math.round(chance.between(fewest, most)) }, (_, index) => index);

/** Low, fluting and unhurried, with a thin twitter at the end. */
export const blackbird: Song = (chance) => {
  const note = (hz: number, seconds: number, gain: number, quaver: number) => ({
    fromHz: hz,
    toHz: hz * chance.pitch(0.78, 1.28),
    seconds,
    pause: chance.between(0.02, 0.09),
    gain,
    quaver,
  });
  return [
    ...several(chance, 4, 7).map(() =>
      note(
        chance.pitch(1550, 2800),
        chance.between(0.1, 0.3),
        chance.between(0.25, 1),
        0.01 * chance.size(0.9),
      ),
    ),
    ...several(chance, 2, 5).map(() => note(chance.pitch(3800, 6200), chance.between(0.04, 0.1), 0.2, 0.06)),
  ];
};

/** Two notes, see-sawing. */
export const greatTit: Song = (chance) => {
  const hz = chance.between(4300, 4800);
  return several(chance, 3, 6).flatMap(() => [
    { fromHz: hz * 1.1, toHz: hz, seconds: 0.08, pause: 0.05, gain: chance.between(0.5, 0.7) },
    { fromHz: hz * 0.76, toHz: hz * 0.73, seconds: 0.14, pause: chance.between(0.1, 0.13), gain: 1 },
  ]);
};

/** A run of quick slurs that swells and tumbles downward. */
export const warbler: Song = (chance) => {
  const top = chance.between(4800, 5600);
  return several(chance, 12, 19).map((index, _, all) => {
    const along = index / all.length;
    const hz = top * (1 - 0.45 * along) * chance.between(0.96, 1.04);
    const gain = 0.25 + 0.75 * Math.sin(Math.PI * along);
    return { fromHz: hz * 1.18, toHz: hz * 0.86, seconds: 0.06 + 0.07 * along, pause: 0.05, gain };
  });
};

export const finch: Song = (chance) =>
  several(chance, 1, 3).map(() => {
    const hz = chance.between(3000, 3400);
    return { fromHz: hz, toHz: hz * 1.6, seconds: 0.06, pause: chance.between(0.12, 0.4), gain: 1 };
  });

export const dove: Song = (chance) =>
  several(chance, 2, 3).flatMap(() => {
    const hz = chance.between(490, 520);
    return [
      { fromHz: hz, toHz: hz * 1.05, seconds: 0.22, pause: 0.08, gain: 0.7 },
      { fromHz: hz * 1.08, toHz: hz * 0.96, seconds: 0.48, pause: 0.2, gain: 1, quaver: 0.012 },
      { fromHz: hz, toHz: hz * 0.9, seconds: 0.2, pause: 0.5, gain: 0.6 },
    ];
  });

export function sing(chance: Chance, song: Song): Signal {
  const notes = song(chance);
  const phrase = render(
    notes.reduce((total, note) => total + note.seconds + note.pause, 0),
    () => 0,
  );
  let at = 0;
  for (const note of notes) {
    mixInto(phrase, whistle(chance, note), at, note.gain);
    at += note.seconds + note.pause;
  }
  return phrase;
}

function whistle(chance: Chance, { fromHz, toHz, seconds, quaver = 0 }: Note): Signal {
  const phase = phasor();
  const unsteady = chance.drift(seconds, 0.015);
  const [arch, quaverHz] = [chance.between(0.01, 0.08), chance.between(28, 70)];
  return render(seconds, (time) => {
    const along = time / seconds;
    const bend = arch * Math.sin(Math.PI * along) + quaver * Math.sin(2 * Math.PI * quaverHz * time);
    const angle = phase((fromHz + (toHz - fromHz) * ease(along)) * (1 + bend + 0.006 * unsteady(time)));
    const level = ease(along / 0.25) * ease((1 - along) / 0.4) * (1 + 0.2 * unsteady(time));
    return level * (Math.sin(angle) + 0.05 * Math.sin(2 * angle));
  });
}
