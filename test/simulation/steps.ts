// Everything that can happen in a history, and how often.
import fc from 'fast-check';

export const phoneCount = 3;

/** Few records, so that phones keep meeting. One is old enough to be left unread at launch. */
export const subjects = [
  { kind: 'diary', key: '2027-01-05' },
  { kind: 'diary', key: '2026-03-09' },
  { kind: 'safety-plan', key: 'plan' },
] as const;
export type Subject = (typeof subjects)[number];

const minute = 60_000;
const day = 24 * 60 * minute;

const often = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({ weight, arbitrary });
const step = <Name extends string, Fields>(
  name: Name,
  fields: { [F in keyof Fields]: fc.Arbitrary<Fields[F]> },
) => fc.record(fields, { noNullPrototype: true }).map((chosen) => ({ do: name, ...(chosen as Fields) }));

const phone = fc.nat(phoneCount - 1);
const subject = fc.constantFrom(0, 0, 0, 0, 1, 1, 2);
const writes = fc.nat(5);

const fate = fc.constantFrom(
  'arrives',
  'arrives',
  'requestLost',
  'answerLost',
  'answerHeld',
  'duplicated',
  'arrivesLate',
  'loginPage',
);
export type Fate = typeof fate extends fc.Arbitrary<infer Value> ? Value : never;

const anyStep = fc.oneof(
  often(14, step('save', { phone, subject })),
  often(5, step('remove', { phone, subject })),
  often(4, step('openEditor', { phone, subject })),
  often(1, step('readHistory', { phone, subject })),
  often(1, step('practise', { phone })),
  often(10, step('sync', { phone })),
  often(14, step('carry', { phone, fate })),
  often(3, step('deliverStray', { which: fc.nat(5) })),
  often(2, step('setClock', { phone, aheadMs: fc.constantFrom(0, minute, -minute, 365 * day, -365 * day) })),
  often(2, step('failWrite', { phone, after: writes })),
  often(3, step('kill', { phone, after: writes })),
  often(1, step('relaunch', { phone })),
  // The shorter wait outlasts an access token, and the longer a session.
  often(
    1,
    step('wait', { ms: fc.constantFrom(11 * minute, 11 * minute, 11 * minute, 11 * minute, 200 * day) }),
  ),
  often(1, step('signOutAndIn', { phone })),
  often(2, step('backUp', {})),
  often(2, step('restore', { predatesAccount: fc.constantFrom(false, false, false, false, false, true) })),
);
export type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

export const histories = fc.noBias(fc.array(anyStep, { maxLength: 50, size: 'max' }));
