// Which numbers Crisis shows: the person's own, else their region's, else those of the United States.
import { dialable } from '@middlewater/core/phoneNumbers';

import {
  crisisLines,
  linesFor,
  unitedStates,
  type CountryLines,
  type CrisisNumbers,
} from '@/content/crisisLines';

export interface HelpNumbers extends CrisisNumbers {
  lineName: string;
  emergencyName: string;
  /** Set when United States numbers show on a phone that may be somewhere else. */
  mayBeForeign: boolean;
  /** The lines of the phone's region, if they are known. */
  local: CountryLines | undefined;
}

const same = (one: string, other: string) => dialable(one) === dialable(other);

export function helpNumbers(own: Partial<CrisisNumbers>, region: string | null): HelpNumbers {
  const local = linesFor(region);
  const fallback = local ?? unitedStates;
  const { crisisLine = fallback.crisisLine, emergencyNumber = fallback.emergencyNumber } = own;
  const hasLine = (lines: CrisisNumbers) => same(lines.crisisLine, crisisLine);

  // Several countries share 116 123, so a number alone does not say whose line it is.
  const known = [fallback, unitedStates].find(hasLine);
  const { textLine = known?.textLine ?? null } = own;
  const has911 = same(emergencyNumber, unitedStates.emergencyNumber);
  const isAmerican = hasLine(unitedStates) || (has911 && !crisisLines.some(hasLine));
  const isLeftOver = !!textLine && same(textLine.number, unitedStates.crisisLine) && !isAmerican;
  const mayBeForeign = known === unitedStates && local !== unitedStates;

  return {
    crisisLine,
    emergencyNumber,
    textLine: isLeftOver ? null : textLine,
    lineName: mayBeForeign ? 'United States crisis line' : (known?.lineName ?? 'Crisis line'),
    emergencyName: mayBeForeign && has911 ? 'United States emergency' : 'Emergency services',
    mayBeForeign,
    local,
  };
}

export const textLineLabel = ({ number, keyword }: NonNullable<HelpNumbers['textLine']>) =>
  keyword ? `Text ${keyword} to ${number}` : `Text ${number}`;
