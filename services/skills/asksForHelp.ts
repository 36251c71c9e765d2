// Whether a search is about suicide, self-harm or abuse. It errs towards yes: the cost is one extra notice.
import MiniSearch from 'minisearch';

import { helpPhrases } from '@/content/helpPhrases';

import { asTerm, phrasesIn } from './queryWords';

const index = new MiniSearch({ fields: ['term'] });
index.addAll(helpPhrases.map((phrase, id) => ({ id, term: asTerm(phrase) })));

// "Suicide" is often misspelt, and few other words come near it.
const typosAllowed = (term: string) =>
  term.length >= 10 || /^s[ui].{4}/.test(term) ? 2 : Number(term.length >= 6);

export const asksForHelp = (query: string) =>
  phrasesIn(query).some((typed) =>
    // With another first letter it is another word: "putting" is no typo.
    index.search(typed, { fuzzy: typosAllowed }).some(({ terms }) => terms[0]?.[0] === typed[0]),
  );
