// The rhythm of one breath, in seconds.
export interface BreathPace {
  in: number;
  hold?: number;
  out: number;
  /** The pause on empty lungs. */
  rest?: number;
}
