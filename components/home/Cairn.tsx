// A stack of stones, each smaller than the last and a little off centre.
import type { ModuleId } from '@middlewater/core/modules';
import { Ellipse, Path } from 'react-native-svg';

import { stoneTints } from '@/constants/artwork';

// Half its width, its height, how far its base is above the sand, and its lean.
const stack = [
  [26, 17, 0, 0],
  [21, 14, 15, 2],
  [18, 13, 27, -2],
  [15, 11, 38, 1],
  [12, 10, 48, -1],
  [9, 9, 57, 1],
  [6, 8, 65, 0],
] as const;

/** A pebble: flatter underneath than on top. */
const pebble = (x: number, y: number, half: number, height: number) =>
  `M${x - half} ${y - height * 0.4}a${half} ${height * 0.6} 0 0 1 ${half * 2} 0a${half} ${height * 0.4} 0 0 1 ${-half * 2} 0Z`;

interface Props {
  module: ModuleId;
  stones: number;
  x: number;
  y: number;
  shade: string;
}

export function Cairn({ module, stones, x, y, shade }: Props) {
  return (
    <>
      <Ellipse cx={x + 2} cy={y - 1} rx={31} ry={5} fill={shade} />
      {stack.slice(0, stones).map(([half, height, lift, lean], index) => (
        <Path key={lift} d={pebble(x + lean, y - lift, half, height)} fill={stoneTints[module][index % 2]} />
      ))}
    </>
  );
}
