// The rhythm of one breath, in seconds, and where in that rhythm a moment falls.
export interface BreathPace {
  in: number;
  hold?: number;
  out: number;
  /** The pause on empty lungs. */
  rest?: number;
}

export type BreathPhase = keyof BreathPace;

interface BreathMoment {
  phase: BreathPhase;
  /** The length of the whole phase. */
  seconds: number;
  /** From 0 as the phase begins, up to but never reaching 1. */
  progress: number;
}

const phaseOrder = ['in', 'hold', 'out', 'rest'] as const;

/** The phases that a pace has, in order, each with its start within the breath. */
export function breathPhases(pace: BreathPace): { phase: BreathPhase; start: number; seconds: number }[] {
  let end = 0;
  return phaseOrder.flatMap((phase) => {
    const start = end;
    const seconds = pace[phase] ?? 0;
    end += seconds;
    return seconds > 0 ? [{ phase, start, seconds }] : [];
  });
}

export function breathSeconds(pace: BreathPace): number {
  return phaseOrder.reduce((total, phase) => total + (pace[phase] ?? 0), 0);
}

/** Where the breath is after `seconds` of breathing that began with a breath in. */
export function breathAt(pace: BreathPace, seconds: number): BreathMoment {
  const within = Math.max(0, seconds) % breathSeconds(pace);
  const current = breathPhases(pace).reduce((latest, next) => (next.start <= within ? next : latest));
  return {
    phase: current.phase,
    seconds: current.seconds,
    progress: (within - current.start) / current.seconds,
  };
}
