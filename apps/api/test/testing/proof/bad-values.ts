import fc from 'fast-check';
import { takesFile, type Call } from './calls';

/** `FUZZ_SEED=7 FUZZ_RUNS=2000` tries more, and others. */
export const SAMPLING = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 30),
};

const cursor = (...parts: unknown[]) => Buffer.from(JSON.stringify(parts)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';
const nested = (depth: number) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const WRONG_TYPES = [undefined, null, true, 0.1, -1, [], ['a', 'b'], {}, nested(40)];

export const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\uffff',
  '\u202e\u200b',
  'a\r\nb',
  '😀',
  'Żółć Тест <b>&',
  'ßİǅ',
  "'; --",
  '"',
  '\\',
  '%',
  '(*[',
  '=1+1',
  '__proto__',
  'constructor',
  'toString',
  '../x',
  'https://',
  'a'.repeat(5000),
];

export const NUMBERS = [
  '0',
  '0.00',
  '-5',
  '0.001',
  '0.00000001',
  '1e3',
  '1e999',
  'NaN',
  '0x10',
  '٤٥',
  '1,000',
  '.',
  '2147483648',
  '999999999999',
  '9'.repeat(18),
  '9'.repeat(19),
  '9'.repeat(40),
  `0.${'0'.repeat(40)}1`,
];

export const DATES = [
  '0000-01-01',
  '1000-01-01',
  '2999-12-31',
  '9999-12-31',
  '2027-02-30',
  '2027-13-01',
  '2027-1-1',
  '1000-01',
  '2999-12',
  '2027-01-06T25:00:00Z',
];

const IDS = [
  NIL,
  `urn:uuid:${NIL}`,
  `{${NIL}}`,
  NIL.slice(1),
  `${NIL},${NIL}`,
  '-'.repeat(36),
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];

/** Well-formed for one list or another, but at the edge of what a column holds. */
const EDGES = [
  Number.MAX_SAFE_INTEGER,
  -Number.MAX_SAFE_INTEGER,
  '1000-01-01',
  '2027-01-06T00:00:00Z',
  NIL,
  'kyc',
  'transfers',
  '\ud800',
  null,
];
const CURSORS = [
  cursor(),
  ...EDGES.flatMap(a => [
    cursor(a),
    ...EDGES.slice(0, 5).flatMap(b => [cursor(a, b), cursor(a, b, NIL), cursor(a, b, EDGES[0])]),
  ]),
];

function valuesFor(name: string, field: any): unknown[][] {
  const kinds: unknown[][] = [WRONG_TYPES];
  if (name === 'cursor') kinds.push(CURSORS, TEXTS);
  else if (field.enum) kinds.push(field.enum, ['', 'constructor']);
  else if (field.format === 'uuid') kinds.push(IDS, TEXTS);
  else if (field.format === 'date') kinds.push(DATES);
  else if (field.title === 'Amount') kinds.push(NUMBERS, NUMBERS, TEXTS);
  else if (field.type === 'integer')
    kinds.push([0, 1, 2 ** 31, 2 ** 53, 1e308, field.minimum, field.maximum]);
  else if (field.type === 'boolean') kinds.push([true, false]);
  else if (field.type === 'array')
    kinds.push([...TEXTS.map(text => [text]), Array(3000).fill('a')]);
  else if (field.type === 'object')
    kinds.push([...TEXTS.map(text => ({ [text]: '5' })), ...NUMBERS.map(GBP => ({ GBP }))]);
  else
    kinds.push(
      TEXTS,
      NUMBERS,
      DATES,
      IDS,
      ['a', '9', '😀', 'a '].map(unit => unit.repeat((field.maxLength ?? 400) / [...unit].length)),
    );
  return kinds;
}

interface Edit {
  path: string[];
  value: unknown;
}

function* listEdits(schema: any, path: string[]): Generator<fc.Arbitrary<Edit>> {
  for (const [name, field] of Object.entries(schema?.properties ?? {})) {
    const value = fc.oneof(...valuesFor(name, field).map(values => fc.constantFrom(...values)));
    yield fc.record({ path: fc.constant([...path, name]), value });
    yield* listEdits(field, [...path, name]);
  }
}

/** Edits that make a route's example invalid, each in one or two fields of its schemas. */
export function listBadEdits(endpoint: Call['endpoint']): Edit[][] {
  const edits = [
    ...listEdits(endpoint.params, ['params']),
    ...listEdits(endpoint.query, ['query']),
    ...(takesFile(endpoint) ? [] : listEdits(endpoint.body, ['body'])),
  ];
  if (edits.length === 0) return [];
  const one = fc.oneof(...edits);
  const drawn = fc.sample(
    fc.oneof({ arbitrary: fc.tuple(one), weight: 3 }, { arbitrary: fc.tuple(one, one), weight: 1 }),
    { ...SAMPLING, unbiased: true },
  );
  return [...new Map(drawn.map(spoiling => [JSON.stringify(spoiling), spoiling])).values()];
}

const setIn = (whole: any, [key, ...rest]: string[], value: unknown) => ({
  ...whole,
  [key!]: rest.length > 0 ? setIn(whole?.[key!], rest, value) : value,
});

export const applyEdits = (call: Call, edits: Edit[]): Call =>
  edits.reduce((spoilt, { path, value }) => setIn(spoilt, path, value), call);

const raw = (text: string) => ({ body: Buffer.from(text, 'latin1') });

/** Bodies and headers that are wrong whatever the route's schemas say. */
export const BAD_ENVELOPES: Record<string, Partial<Call>> = {
  'no body': { body: undefined },
  'cut-off JSON': raw('{"a":'),
  'a null body': raw('null'),
  'a list for a body': raw('[]'),
  'bytes that are not UTF-8': raw('{"a":"\xff\xfe"}'),
  'a __proto__ key': raw('{"__proto__":{"role":"reviewer"}}'),
  'nesting 30,000 deep': raw(`{"a":${'['.repeat(30_000)}${']'.repeat(30_000)}}`),
  'a body over 64 KB': raw(`{"a":"${'a'.repeat(70_000)}"}`),
  'an unknown type': { ...raw('a'), headers: { 'content-type': 'text/nothing' } },
  'a form without its parts': {
    ...raw('--b\r\n'),
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
  },
  'a long key': { headers: { 'idempotency-key': 'k'.repeat(129) } },
  'an empty confirmation': { headers: { confirmation: 'pin ' } },
};
