// Two-pole state-variable filters, which stay stable while their frequency moves from sample to sample.
import { sampleRate } from './signal';

type Filter = (sample: number, hz?: number) => number;

function stateVariable(output: 'low' | 'band' | 'high', restingHz: number, q: number): Filter {
  let tunedTo = 0;
  let step = 0;
  let bandState = 0;
  let lowState = 0;

  return (sample, hz = restingHz) => {
    if (Math.abs(hz - tunedTo) > 1) {
      tunedTo = hz;
      step = Math.tan((Math.PI * hz) / sampleRate);
    }
    const band = (bandState + step * (sample - lowState)) / (1 + step * (step + 1 / q));
    const low = lowState + step * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    return output === 'low' ? low : output === 'band' ? band / q : sample - band / q - low;
  };
}

export const lowPass = (hz: number, q = 0.6) => stateVariable('low', hz, q);
export const highPass = (hz: number, q = 0.6) => stateVariable('high', hz, q);
export const bandPass = (hz: number, q = 0.6) => stateVariable('band', hz, q);
