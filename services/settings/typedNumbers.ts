// Crisis numbers as a form holds them, and what they become in the profile.
import { phoneNumber, problemWith } from '@middlewater/core/fields';
import { dialable } from '@middlewater/core/phoneNumbers';

import { crisisLines, linesFor, unitedStates, type CrisisNumbers } from '@/content/crisisLines';

export interface TypedNumbers {
  crisisLine: string;
  emergencyNumber: string;
  /** The country that was last picked. It settles a line that several share, such as 116 123. */
  region?: string;
}

export const typedFrom = ({ crisisLine, emergencyNumber, region }: TypedNumbers): TypedNumbers => ({
  crisisLine,
  emergencyNumber,
  region,
});

// Lines all over Europe answer on this number, so by itself it names no country.
const sharedLine = '116123';

/** The listed country whose line this is. Undefined for any other line, and where that can't be told. */
export function countryOf(typed: TypedNumbers, phoneRegion: string | null) {
  const line = dialable(typed.crisisLine);
  const named = [linesFor(typed.region ?? null), linesFor(phoneRegion)];
  const others = line === sharedLine ? [] : [unitedStates, ...crisisLines];
  return [...named, ...others].find((lines) => lines && dialable(lines.crisisLine) === line);
}

export function typedFromProfile(own: Partial<CrisisNumbers>, phoneRegion: string | null): TypedNumbers {
  const usual = linesFor(phoneRegion) ?? unitedStates;
  const { crisisLine, emergencyNumber, textLine } = { ...usual, ...own };
  const picked = [usual, unitedStates, ...crisisLines].find(
    (lines) => textLine && lines.textLine?.number === textLine.number,
  );
  return { crisisLine, emergencyNumber, region: picked?.region };
}

export const problemsWith = (typed: TypedNumbers) => ({
  crisisLine: problemWith(phoneNumber, typed.crisisLine),
  emergencyNumber: problemWith(phoneNumber, typed.emergencyNumber),
});

/** Null while either number is at fault. The text line always belongs to the line that is saved with it. */
export function numbersToSave(typed: TypedNumbers, phoneRegion: string | null): CrisisNumbers | null {
  if (Object.values(problemsWith(typed)).some(Boolean)) return null;
  const { crisisLine, emergencyNumber } = typed;
  return { crisisLine, emergencyNumber, textLine: countryOf(typed, phoneRegion)?.textLine ?? null };
}
