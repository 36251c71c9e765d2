// The one table of record kinds. The phone's store, sync, the routes and the API page all follow it.
import { z } from 'zod';

import type { Day } from '../days';
import { day, instant, slug, uuid } from '../fields';
import {
  chainAnalysis,
  crisisEvent,
  meditationLog,
  milestone,
  practice,
  quizAttempt,
  ticket,
} from './activity';
import { diaryEntry, diaryField } from './diary';
import { profile } from './profile';
import { replacedVersion, type ReplacedVersion } from './replacedVersion';
import { safetyPlan } from './safetyPlan';

/** Schemas are given by functions, so that reading records at launch does not wait for zod to load. */
interface KindRule<Data = unknown> {
  schema(): z.ZodType<Data>;
  /** Narrower schemas for particular keys. */
  schemaByKey?(): Record<string, z.ZodType<Data>>;
  key(): z.ZodType<string>;
  /** The key that this data must be stored under. */
  keyOf?(data: NoInfer<Data>): string;
  /** The day that it belongs to. Kinds without one stay few, however long the app is used. */
  dayOf?(data: NoInfer<Data>): Day;
  /** Who wins when two phones disagree. */
  winner: 'later' | 'earlier' | 'stored';
  keepsLoser?: true;
}

const define = <Data>(rule: KindRule<Data>) => rule;
const byId = { key: () => uuid, keyOf: (data: { id: string }) => data.id, winner: 'later' } as const;
const itsDate = (data: { date: Day }) => data.date;
const byDate = { key: () => day, keyOf: itsDate, dayOf: itsDate };

export const milestoneName = ({ kind, module }: { kind: string; module?: string }) =>
  module ? `${kind}-${module}` : kind;

function isKeptVersion({ kind, key, data }: ReplacedVersion): boolean {
  return isKind(kind) && ruleOf(kind).keepsLoser === true && checkRecord(kind, key, data).success;
}

export const kinds = {
  diary: define({ schema: () => diaryEntry, ...byDate, winner: 'later', keepsLoser: true }),
  'diary-fields': define({ schema: () => diaryField, ...byId, key: () => slug }),
  practices: define({
    schema: () => practice,
    ...byId,
    dayOf: (data) => data.date ?? data.startedAt.slice(0, 10),
  }),
  'chain-analyses': define({ schema: () => chainAnalysis, ...byId, dayOf: itsDate }),
  favourites: define({ schema: () => z.looseObject({ addedAt: instant }), key: () => slug, winner: 'later' }),
  'crisis-events': define({
    schema: () => crisisEvent,
    ...byId,
    dayOf: (data) => data.date ?? data.triggeredAt.slice(0, 10),
  }),
  'safety-plan': define({
    schema: () => safetyPlan,
    key: () => z.literal('plan'),
    winner: 'later',
    keepsLoser: true,
  }),
  'quiz-attempts': define({ schema: () => quizAttempt, ...byDate, winner: 'earlier' }),
  'meditation-logs': define({ schema: () => meditationLog, ...byId, dayOf: itsDate }),
  milestones: define({
    schema: () => milestone,
    key: () => z.string().regex(/^[\w-]{1,64}$/),
    keyOf: milestoneName,
    winner: 'earlier',
  }),
  tickets: define({ schema: () => ticket, ...byId, dayOf: (data) => data.createdAt.slice(0, 10) }),
  profile: define({
    schema: () => z.looseObject({ value: z.unknown() }),
    schemaByKey: () =>
      Object.fromEntries(
        Object.entries(profile.shape).map(([field, value]) => [field, z.looseObject({ value })]),
      ),
    key: () => profile.keyof(),
    winner: 'later',
  }),
  'replaced-versions': define({
    schema: () => replacedVersion.refine(isKeptVersion, 'This is not a version of an entry or a plan.'),
    key: () => uuid,
    winner: 'stored',
  }),
};

export type Kind = keyof typeof kinds;
export type DataOf<K extends Kind> = z.infer<ReturnType<(typeof kinds)[K]['schema']>>;

export const kindNames = Object.keys(kinds) as Kind[];

export const isKind = (name: string): name is Kind => Object.hasOwn(kinds, name);

export const ruleOf = (kind: Kind): KindRule => kinds[kind];

export const schemaOf = (kind: Kind, key: string) =>
  ruleOf(kind).schemaByKey?.()[key] ?? ruleOf(kind).schema();

type Checked<Data> = { success: true; data: Data } | { success: false; field: string; message: string };

/** Validates a record's key and data together, and names the first field at fault. Null data is a deletion. */
export function checkRecord<K extends Kind>(kind: K, key: string, data: unknown): Checked<DataOf<K> | null> {
  const rule = ruleOf(kind);
  const keyIssue = rule.key().safeParse(key).error?.issues[0];
  if (keyIssue) return { success: false, field: 'key', message: keyIssue.message };
  if (data === null) return { success: true, data };

  // Compiling a schema takes longer than checking the few records that a phone saves.
  const parsed = schemaOf(kind, key).safeParse(data, { jitless: true });
  const issue = parsed.error?.issues[0];
  if (issue) return { success: false, field: ['data', ...issue.path].join('.'), message: issue.message };

  const ownKey = rule.keyOf?.(parsed.data) ?? key;
  if (ownKey !== key) {
    return { success: false, field: 'key', message: `The date, id or name in the data makes it ${ownKey}.` };
  }
  return { success: true, data: parsed.data as DataOf<K> };
}
