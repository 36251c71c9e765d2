// Whether a search is about suicide, self-harm or abuse. It errs towards yes.
import MiniSearch from 'minisearch';

import { helpPhrases } from '@/content/helpPhrases';

import { asTerm, phrasesIn } from './queryWords';

const index = new MiniSearch({ fields: ['term'] });
index.addAll(helpPhrases.map((phrase, id) => ({ id, term: asTerm(phrase) })));

// "Suicide" is often misspelt, and few other words come near it.
const typosAllowed = (term: string) => (/^s[ui].{4}/.test(term) ? 2 : Number(term.length >= 6));

const harmless = /\bcut(ting)? (off|down|back)\b/gi;

export const asksForHelp = (query: string) =>
  phrasesIn(query.replace(harmless, '')).some((typed) =>
    // With another first letter it is another word: "putting" is no typo.
    index.search(typed, { fuzzy: typosAllowed }).some(({ terms }) => terms[0]?.[0] === typed[0]),
  );
