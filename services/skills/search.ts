// Finds skills by title, acronym or everyday words.
import MiniSearch from 'minisearch';

import { findSkills, skills } from '@/content/skills';
import type { Skill } from '@/types/skill';

import { asTerm, phrasesIn, wordsIn } from './queryWords';

const fillerWords = new Set(
  wordsIn(
    `a about am an and are at be but for feel feeling from have having how I I'm in is it just me my
     of on or really so that the this to very when with you your`,
  ),
);
const telling = (word: string) => !fillerWords.has(word);
const typosAllowed = (term: string) => (term.length >= 7 ? 2 : Number(term.length >= 4));
/** A match this much weaker than the best is noise. */
const weakestShare = 0.12;

function buildIndex() {
  const index = new MiniSearch({
    fields: ['name', 'phrases', 'title', 'keywords', 'summary'],
    tokenize: wordsIn,
  });
  index.addAll(
    skills.map(({ id, title, keywords, summary }) => ({
      id,
      name: asTerm(title),
      phrases: keywords.map(asTerm).join(' '),
      title,
      keywords: keywords.join(' '),
      summary,
    })),
  );
  return index;
}

let built: MiniSearch | undefined;

/** Builds the index ahead of the first keystroke. */
export const prepareSearch = () => (built ??= buildIndex());

function matches(query: string, fuzzy: (term: string) => number) {
  const words = wordsIn(query);
  return prepareSearch().search({
    queries: [
      { queries: [asTerm(query)], fields: ['name'], boost: { name: 8 }, prefix: true },
      {
        queries: [query],
        tokenize: (text) => phrasesIn(text).filter(telling),
        fields: ['name', 'phrases'],
        boost: { name: 8, phrases: 4 },
        fuzzy,
      },
      {
        // Alone, "an" may be the start of "anger".
        queries: [(words.some(telling) ? words.filter(telling) : words).join(' ')],
        fields: ['title', 'keywords', 'summary'],
        boost: { title: 3, keywords: 2 },
        prefix: (_, index, terms) => index === terms.length - 1,
        fuzzy,
      },
    ],
  });
}

/** The best match first. An empty query finds nothing. */
export function searchSkills(query: string): Skill[] {
  const close = matches(query, typosAllowed);
  // Two swapped letters count as two typos, which is too loose for a short word unless nothing else fits.
  const found = close.length > 0 ? close : matches(query, (term) => (term.length >= 5 ? 2 : 0));
  const least = (found[0]?.score ?? 0) * weakestShare;
  return findSkills(found.filter(({ score }) => score >= least).map(({ id }) => id));
}
