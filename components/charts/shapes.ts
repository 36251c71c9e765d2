// A series as SVG paths. Each kind of mark is one path, so a year is no heavier to draw than a week.
import { weeklyAverages } from '@middlewater/core/trends';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';

import { isDrawnByWeek, placesOfActs, type Series } from './series';

/** Acts are marked in the band above the top line. */
export const frame = { height: 178, top: 24, bottom: 169 };

export const triangleAt = (x: number, y: number) => `M${x},${y - 4}l5,9h-10z`;

interface Point {
  place: number;
  reading: number | undefined;
}

export const scalesOf = ({ readings, axis }: Series, width: number) => ({
  x: scaleLinear([-0.5, readings.length - 0.5], [0, width]),
  y: scaleLinear([0, axis.top], [frame.bottom, frame.top]),
});

export function shapesOf(series: Series, width: number) {
  const { readings, axis } = series;
  const { x, y } = scalesOf(series, width);
  const through = line<Point>(
    ({ place }) => x(place),
    ({ reading = 0 }) => y(reading),
  )
    .defined(({ reading }) => reading !== undefined)
    .curve(curveMonotoneX);
  // The shortest stroke with round ends is a dot.
  const dotsAt = (points: Point[]) =>
    points
      .map(({ place, reading }) =>
        reading === undefined ? '' : `M${x(place).toFixed(1)},${y(reading).toFixed(1)}h0.01`,
      )
      .join('');

  const days = readings.map((reading, place) => ({ place, reading }));
  const weeks = (isDrawnByWeek(series) ? weeklyAverages(readings) : []).map(({ first, last, average }) => ({
    place: (first + last) / 2,
    reading: average?.mean,
  }));
  const joined = weeks.length === 0 && axis.joinsDays ? days : weeks;
  return {
    grid: axis.ticks
      .map((_, tick) => `M0,${Math.round(y((axis.top * tick) / (axis.ticks.length - 1)))}H${width}`)
      .join(''),
    days: dotsAt(days),
    // A week between two gaps has no line, so it needs a dot.
    line: (through(joined) ?? '') + dotsAt(weeks),
    acts: placesOfActs(series)
      .map((place) => triangleAt(x(place), 7))
      .join(''),
  };
}
