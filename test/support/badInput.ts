import fc from 'fast-check';
import * as z from 'zod';
import { LIMITS } from '@/contract/limits';

const oneOf = values => fc.constantFrom(...values);
const mostly = (usual, rare, weight = 4) =>
  fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 });

const ODD_CHARACTERS = [
  '\0',
  '😀',
  '\ud83d',
  '\udc00',
  '\u0301',
  '\u200b',
  '\u202e',
  '\ufeff',
  '\u0085',
  '\r\n',
  'ß',
  'ΐ',
  'İ',
  ' ',
  "'",
  '"',
  '\\',
  '%',
  '(',
  '[',
  '$&',
];
const ODD_WORDS = [
  '',
  'null',
  '__proto__',
  'constructor',
  '=1+1',
  '{{name}}',
  '-1',
  '1e400',
  '2027-02-30',
  '24:00',
  '9'.repeat(30),
];

const oddText = fc.oneof(
  oneOf(ODD_WORDS),
  fc.string({ unit: oneOf([...ODD_CHARACTERS, 'a']) }),
  fc.string({ unit: 'binary' }),
  oneOf(ODD_CHARACTERS).map(character => character.repeat(1000))
);

/** `JSON.stringify` cannot write what these stand for. */
const RAW = {
  DEEP_ARRAY: '['.repeat(50_000) + ']'.repeat(50_000),
  DEEP_OBJECT: `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  PROTOTYPE: '{"__proto__":{"isAdmin":true},"toString":1,"valueOf":1}',
  INFINITY: '1e999',
  LONG_LIST: `[${Array(50_000).fill(1)}]`,
};

const junk = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 2 }),
  oneOf([null, true, 0, -1, 0.5, 2 ** 53, [], {}, [null], { length: 1 }]),
  oneOf(Object.keys(RAW))
);

const DATES = [
  '2027-03-10',
  '2027-03-28',
  '2028-02-29',
  '0000-01-01',
  '1969-12-31',
  '9999-12-31',
];
const INSTANTS = [
  '2027-03-10T09:00:05Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999-23:59',
];

function textNearLimit(limit = LIMITS.name) {
  return fc
    .tuple(
      oneOf(['a', '😀', '😀', ...ODD_CHARACTERS]),
      oneOf([1, limit - 1, limit, limit, limit + 1])
    )
    .map(([character, length]) => character.repeat(length));
}

/** A value that is likely to pass the schema, and so reach the route's own code. */
function plausible(schema, name, known) {
  if (schema.anyOf)
    return fc.oneof(...schema.anyOf.map(each => plausible(each, name, known)));
  if (schema.enum) return oneOf(schema.enum);
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([key, each]) => [
            key,
            plausible(each, key, known),
          ])
        ),
        { requiredKeys: schema.required ?? [] }
      );
    case 'array':
      return fc.array(plausible(schema.items, name, known), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'integer':
    case 'number':
      return fc.integer({
        min: schema.minimum ?? 0,
        max: schema.maximum ?? 200,
      });
  }
  if (known(name))
    return mostly(oneOf(known(name)), textNearLimit(schema.maxLength), 9);
  if (schema.format === 'date') return oneOf(DATES);
  if (schema.format === 'date-time') return oneOf(INSTANTS);
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.oneof(fc.lorem({ maxCount: 2 }), textNearLimit(schema.maxLength));
}

/** Plausible fields, half of the time with one of them spoilt or left out. */
function fieldsFor(zodSchema, known) {
  const schema = z.toJSONSchema(zodSchema ?? z.object({}), { io: 'input' });
  const spoilt = fc.dictionary(
    oneOf([...Object.keys(schema.properties), 'extra']),
    fc.option(junk, { nil: undefined }),
    { maxKeys: 1 }
  );
  return fc
    .tuple(plausible(schema, 'body', known), spoilt)
    .map(([fields, change]) => ({ ...fields, ...change }));
}

function toJson(value) {
  return JSON.stringify(value).replace(
    /"([A-Z_]+)"/g,
    (text, name) => RAW[name] ?? text
  );
}

function jsonBodies(schema, known) {
  const whole = fieldsFor(schema, known).map(toJson);
  return mostly(
    whole,
    fc.oneof(
      junk.map(toJson),
      whole.map(text => text.slice(0, -2)),
      fc.uint8Array(),
      fc.constant(undefined)
    )
  );
}

function sheets(known) {
  const cell = (...usual) =>
    mostly(oneOf(usual), fc.oneof(oddText, textNearLimit()), 8);
  const header = fc.tuple(
    ...['name', 'email', 'roles', 'site', 'shifts'].map(word => cell(word))
  );
  const row = fc.tuple(
    cell("Niccolò D'Angelo", '😀'.repeat(LIMITS.name)),
    cell(...known('email')),
    cell('', 'AED', 'coordinator'),
    cell('', 'Annex'),
    cell('')
  );
  const sheet = fc
    .tuple(header, fc.array(row, { maxLength: 3 }), oneOf(',;\t'))
    .map(([first, rows, separator]) =>
      [first, ...rows].map(cells => cells.join(separator)).join('\n')
    );
  return mostly(
    sheet,
    fc.oneof(oddText, fc.uint8Array(), fc.constant(undefined))
  );
}

function queries(schema, known) {
  return fieldsFor(schema, known).map(fields => {
    const pairs = Object.entries(fields).flatMap(([name, value]) =>
      [value]
        .flat()
        .map(each => [
          name,
          typeof each === 'string' ? each : JSON.stringify(each),
        ])
    );
    return `?${new URLSearchParams(pairs)}`;
  });
}

function paths(path, known) {
  const [, subject, parameter] = path.match(/([\w-]+)\/(:\w+)/) ?? [];
  if (!parameter) return fc.constant(path);
  const odd = fc.oneof(
    fc.uuid(),
    oneOf(['%', '%ff', '%ED%A0%BD', 'x'.repeat(4000)]),
    oddText.map(text => encodeURIComponent(text.slice(0, 100).toWellFormed()))
  );
  return mostly(known(subject) ? oneOf(known(subject)) : odd, odd).map(value =>
    path.replace(parameter, () => value)
  );
}

const ODD_HEADERS = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'application/json; charset=latin1' },
  { 'content-type': ';' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'br' },
  { 'content-encoding': 'unknown' },
  { 'accept-language': ';q=,*' },
  { authorization: 'Bearer' },
  { authorization: `Bearer ${'ÿ'.repeat(1000)}` },
];

/**
 * Requests for one endpoint of the contract. `known(name)` lists real values
 * for a field or a path's subject, such as the ids of the school's sites.
 */
export function badRequests(key, { body, query }, known) {
  const [method, path] = key.split(' ');
  const csv = body === 'text/csv';
  const bodies = csv ? sheets(known) : jsonBodies(body, known);
  return fc.record({
    method: fc.constant(method),
    path: paths(path, known),
    query: queries(query, known),
    headers: mostly(fc.constant({}), oneOf(ODD_HEADERS), 9).map(headers => ({
      'content-type': csv ? body : 'application/json',
      ...headers,
    })),
    body: method === 'GET' ? fc.constant(undefined) : bodies,
  });
}

export const badHandshakes = fc
  .oneof(junk, fc.record({ token: junk }))
  .map(toJson);

const eventNames = fc.oneof(
  junk,
  oneOf(['alert.created', 'push', 'error', 'disconnect', 'newListener'])
);

/** Engine.IO frames: Socket.IO's packet types, with anything after them. */
export const badFrames = fc.oneof(
  fc
    .tuple(
      oneOf(['42', '421', '430', '451-']),
      fc.tuple(eventNames, junk).map(toJson)
    )
    .map(parts => parts.join('')),
  fc
    .tuple(
      oneOf([
        '',
        '0',
        '2',
        '3',
        '5',
        '40',
        '40/other,',
        '41',
        '42',
        '43',
        '44',
        '4599999999-',
        '46',
        '47',
      ]),
      fc.oneof(oddText, junk.map(toJson))
    )
    .map(parts => parts.join('')),
  fc.uint8Array()
);
