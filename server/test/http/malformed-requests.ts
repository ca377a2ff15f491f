import { resolveSchema } from './openapi-operations.js';

const WRONG_TYPES = [undefined, null, true, 1, 'text', [], [[]], {}];
const TEXTS = ['', ' ', 'a\0b', 'a\ud800b', "100%_'&:*\\", 'x'.repeat(5_000)];
const NUMBERS = [-1, 0, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const DATES = ['0000-01-01', '0001-01-01', '2027-02-30', '9999-12-31'];
const TEXTS_BY_FORMAT = {
  date: DATES,
  'date-time': DATES.flatMap(date => [`${date}T00:00:00Z`, `${date}T23:59:59-23:59`]),
  uuid: ['1', 'not-an-id', '00000000-0000-0000-0000-000000000000'],
};
const RAW_JSON_BODIES = [
  '{"broken":',
  '\0',
  '{"__proto__":{"isReviewer":true}}',
  '['.repeat(40_000) + ']'.repeat(40_000),
  JSON.stringify({ text: 'x'.repeat(100_000) }),
];
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';

/** Returns changes to `validRequest`, each of which corrupts one input that `operation` declares. */
export function listMutations(operation, validRequest) {
  const content = operation.requestBody?.content ?? {};
  return [
    ...operation.parameters.flatMap(parameter => listParameterMutations(parameter, validRequest)),
    ...('application/json' in content
      ? listJsonMutations(content['application/json'].schema, validRequest.body)
      : []),
    ...('multipart/form-data' in content
      ? listMultipartMutations(content['multipart/form-data'].schema)
      : []),
  ];
}

function listParameterMutations({ in: location, name, schema }, validRequest) {
  const values =
    location === 'header'
      ? ['', '\u00ff\t"', 'x'.repeat(5_000)]
      : [...TEXTS, ...NUMBERS, ...(TEXTS_BY_FORMAT[schema.format] ?? []), ['1', '2']];
  return values.map(value => ({ [location]: { ...validRequest[location], [name]: value } }));
}

function listJsonMutations(schema, validBody) {
  return [
    ...listMalformedValues(schema, validBody).map(body => ({ body, rawBody: undefined })),
    ...RAW_JSON_BODIES.map(rawBody => ({ rawBody })),
    { contentType: 'text/plain' },
    { contentType: 'application/json; charset=unknown' },
    { header: { 'Content-Encoding': 'gzip' } },
  ];
}

function listMultipartMutations(schema) {
  const [fieldName] = Object.keys(resolveSchema(schema).properties);
  const formatPart = (attributes: string) =>
    `--b\r\nContent-Disposition: form-data; ${attributes}\r\n\r\ncontent\r\n`;
  const rawBodies = [
    '--b--',
    formatPart(`name="${fieldName}"; filename="truncated.jpg"`),
    `${formatPart(`name="${fieldName}"`)}--b--`,
    `${formatPart(`name="${fieldName}"; filename="text.jpg"`)}--b--`,
    `${formatPart(`name="${fieldName}"; filename="a\0b.jpg"`)}--b--`,
    `${formatPart('name="unknown"; filename="a.jpg"')}--b--`,
  ];
  return [
    { rawBody: '{}', contentType: 'application/json' },
    { rawBody: 'no boundary', contentType: 'multipart/form-data' },
    ...rawBodies.map(rawBody => ({ rawBody, contentType: MULTIPART_TYPE })),
  ];
}

function listMalformedValues(schema, validValue) {
  return [...WRONG_TYPES, ...listValuesOfDeclaredType(resolveSchema(schema), validValue)];
}

function listValuesOfDeclaredType(schema, validValue) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) {
    return variants.flatMap(variant =>
      listValuesOfDeclaredType(resolveSchema(variant), validValue),
    );
  }
  switch ([schema.type].flat()[0]) {
    case 'string':
      return [
        ...TEXTS,
        ...(TEXTS_BY_FORMAT[schema.format] ?? []),
        `${validValue}\0`,
        `${validValue}\ud800`,
      ];
    case 'integer':
    case 'number':
      return NUMBERS;
    case 'array':
      return listMalformedArrays(schema.items, validValue?.[0]);
    case 'object':
      return Object.entries(schema.properties ?? {}).flatMap(([name, propertySchema]) =>
        listMalformedValues(propertySchema, validValue?.[name]).map(value => ({
          ...validValue,
          [name]: value,
        })),
      );
    default:
      return [];
  }
}

function listMalformedArrays(itemSchema, validItem) {
  return [
    [validItem, validItem],
    Array(1_001).fill(validItem),
    ...listMalformedValues(itemSchema, validItem).map(item => [item]),
  ];
}
