// Writes the API page from the routes' schemas and the table of record kinds.
import { limits } from '@middlewater/core/limits';
import { kindNames, ruleOf } from '@middlewater/core/records/kinds';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

import { defaultRateLimits } from '../../server/src/context';
import { statusOf } from '../../server/src/http/errors';
import { deepestNesting } from '../../server/src/http/jsonBodies';
import { pageLimits } from '../../server/src/records/sync';
import { ticketsPerDay } from '../../server/src/support/ticketMail';

const errorMeanings = {
  invalid: 'The request is malformed. The message starts with the field at fault.',
  purchase_refused:
    "The store disowns the receipt, it is another account's, or this server takes no purchases.",
  wrong_code: 'The code is wrong, used, expired or out of tries.',
  unauthorized: 'Refresh once. If that is refused too, ask for a code, and keep every record.',
  reauth_required: 'Enter a new code, then repeat the request.',
  account_deleted: 'The account was deleted. This is the only answer that may wipe a phone.',
  premium_required: 'The audio is not free.',
  not_found: 'There is no such route, kind or audio.',
  too_large: 'The body is over the limit.',
  too_many_requests: 'Wait for the seconds in `Retry-After`.',
  mail_unavailable: "The code couldn't be mailed.",
  unavailable: 'The fault is on our side. Repeat the request later.',
};

const table = (head, rows) =>
  [head, head.map(() => '-'), ...rows].map((row) => `|${row.join('|')}|`).join('\n');
const code = (text) => `\`${String(text).replaceAll('|', '\\|')}\``;

function range(least, most, unit = '') {
  if (most === undefined || most === Number.MAX_SAFE_INTEGER)
    return least === undefined ? '' : `, from ${least}${unit}`;
  if (least === most) return `, ${most}${unit}`;
  return least === undefined ? `, up to ${most}${unit}` : `, ${least} to ${most}${unit}`;
}

function describe(node) {
  if (node.anyOf) return node.anyOf.map(describe).join(', or ');
  if (node.enum || node.const) return (node.enum ?? [node.const]).map(code).join(', ');
  if (node.items) return `list of ${describe(node.items)}${range(node.minItems, node.maxItems, ' items')}`;
  if (node.propertyNames) return `object, by ${describe(node.propertyNames)}`;
  const pattern = node.pattern && !node.format ? ` like ${code(node.pattern)}` : '';
  const bounds = range(node.minimum, node.maximum) + range(node.minLength, node.maxLength, ' characters');
  return (node.format ?? [node.type ?? 'any'].flat().join(', or ')) + pattern + bounds;
}

function fieldRows(node, path = '') {
  if (node.anyOf) return node.anyOf.flatMap((option) => fieldRows(option, path));
  if (node.items) return fieldRows(node.items, `${path}[]`);
  if (node.propertyNames) return fieldRows(node.additionalProperties, `${path}.*`);
  return Object.entries(node.properties ?? {}).flatMap(([name, field]) => {
    const at = path ? `${path}.${name}` : name;
    return [[code(node.required?.includes(name) ? at : `${at}?`), describe(field)], ...fieldRows(field, at)];
  });
}

function fields(title, schema) {
  const rows = fieldRows(z.toJSONSchema(schema, { unrepresentable: 'any' }));
  return rows.length > 0 ? table([title, 'Value'], rows) : `${title} has no fields.`;
}

const routeSection = ({ method, url, schema }) => [
  `### ${code(`${method} ${url}`)}`,
  schema.summary,
  schema.querystring ? fields('Query', schema.querystring) : [],
  schema.body ? fields('Body', schema.body) : [],
  Object.entries(schema.response ?? {}).map(([status, answer]) => fields(`Answer ${status}`, answer)),
];

function kindSection(kind) {
  const { key, schema, schemaByKey, winner, keepsLoser } = ruleOf(kind);
  const loser = keepsLoser ? ', and the loser is kept as a Replaced version' : '';
  return [
    `### ${code(kind)}`,
    `Key: ${describe(z.toJSONSchema(key()))}. In a conflict the ${winner} one wins${loser}.`,
    schemaByKey ? fields('Data, by key', z.object(schemaByKey())) : fields('Data', schema()),
  ];
}

export async function apiPage(routes) {
  const { codesPerAddress, codesPerNetwork, requestsPerMinute } = defaultRateLimits;
  const blocks = [
    '# API',
    'This page is generated from the schemas. After changing one, run `npx vitest run apiPage --update`.',
    'Bodies and answers are JSON, and a `?` marks a field that may be left out. Every route below, except ' +
      '`/health` and those under `/auth`, needs `Authorization: Bearer <accessToken>`. The server also has three ' +
      'public web pages: `/terms`, `/privacy` and `/delete-account`.',
    '## Limits',
    table(
      ['What', 'At most'],
      [
        ['A request body', `${limits.requestBytes / 1024} KB, nested ${deepestNesting} deep`],
        ["An account's requests", `${requestsPerMinute} a minute`],
        [
          'Codes',
          `${codesPerAddress} an hour for an email address, ${codesPerNetwork} for a network address`,
        ],
        [
          "An account's tickets",
          `${ticketsPerDay} mailed a day. The rest are accepted, and wait their turn.`,
        ],
        ['A page of `/sync`', `${pageLimits.records} records, holding ${pageLimits.bytes / 1024} KB of data`],
      ],
    ),
    '## Errors',
    'An error is `{ code, message }`. Where HTTP has a more exact status for `invalid`, such as 415 or 416, that is used. ' +
      'A request that is not valid HTTP, or whose headers are too long, gets a `message` and no `code`.',
    table(
      ['Code', 'Status', 'Meaning'],
      Object.entries(statusOf).map(([name, status]) => [code(name), status, errorMeanings[name]]),
    ),
    '## Routes',
    routes.filter(({ method, schema }) => method !== 'HEAD' && schema?.summary).map(routeSection),
    '## Kinds of record',
    "Fields that the server doesn't know are kept and returned, except inside a diary card's `emotions` and `urges`.",
    "A key must agree with its data: a diary card's or quiz attempt's `date`, a milestone's `kind` followed by " +
      "`-` and its `module` if it has one, and any other record's `id`. A Replaced version's key is the losing " +
      "write's `mutationId`.",
    '`baseVersion` is the `version` that an edit started from, or 0. [Sync](sync.md#conflicts) says what counts as a ' +
      'conflict. A deletion with no `supersedes` takes the Replaced versions older than its `baseVersion`. So that ' +
      'it can take them all, a write with no `supersedes` that becomes one moves the winner to a new `version`. An ' +
      'edit of either version of that winner is no conflict.',
    kindNames.map(kindSection),
  ];
  return format(blocks.flat(Infinity).join('\n\n'), {
    ...(await resolveConfig(__filename)),
    parser: 'markdown',
  });
}
