// Some of these values satisfy their schema. Those test the code and the SQL behind the validation.

export const LONE_SURROGATE = '\uD800';
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const MALFORMED_NUMBERS = ['text', -1, 0.3, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE];
const MALFORMED_VALUES_BY_FORMAT = {
  uuid: ['1\0', UNKNOWN_ID],
  date: ['0000-01-01', '2023-02-30', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '2023-02-30T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  binary: [Buffer.alloc(0), Buffer.from('\0 not a supported file')],
};

/** HTTP clients refuse to send NUL or anything beyond Latin-1 in a header. */
const MALFORMED_HEADER_VALUES = ['', '\xFF;q=,*', '-1', '1e308', 'x'.repeat(1000)];

function listMalformedStrings({ minLength = 0, maxLength = Infinity }) {
  const padding = 'x'.repeat(minLength);
  const longLength = Math.min(maxLength, 1000);
  return [
    1,
    ' ',
    `${padding}\0`,
    `${padding}${LONE_SURROGATE}`,
    `${padding}'"%_:*&|!(<\\`,
    // A ligature that compatibility normalization expands to 18 characters.
    '\uFDFA'.repeat(longLength),
    'x'.repeat(longLength + 1),
  ];
}

function listValuesForSchema(schema) {
  if (schema.enum) return ['constructor'];
  if (schema.format in MALFORMED_VALUES_BY_FORMAT) return MALFORMED_VALUES_BY_FORMAT[schema.format];
  switch (schema.type) {
    case 'array':
      return ['text', [], ...listValuesForSchema(schema.items).map((item) => [item])];
    case 'string':
      return listMalformedStrings(schema);
    case 'integer':
    case 'number':
      return MALFORMED_NUMBERS;
    default:
      return ['text'];
  }
}

export function listMalformedValues({ location, schema }) {
  if (location === 'header') return MALFORMED_HEADER_VALUES;
  const wrongShapes = { path: [], query: [['repeated', 'parameter']], body: [null, {}] };
  return [...wrongShapes[location], ...listValuesForSchema(schema)];
}

/** Returns copies of the JSON value `node`, each with one leaf replaced. */
function listLeafReplacements(node) {
  if (typeof node === 'number') return [...MALFORMED_NUMBERS, 2 ** 31 - 1];
  if (typeof node !== 'object' || node === null) {
    return [null, ...MALFORMED_VALUES_BY_FORMAT.uuid, ...MALFORMED_VALUES_BY_FORMAT['date-time']];
  }
  if (Array.isArray(node)) return listLeafReplacements(node[0]).map((item) => [item]);
  return Object.entries(node).flatMap(([key, child]) =>
    listLeafReplacements(child).map((value) => ({ ...node, [key]: value })),
  );
}

/** Derives cursors from one that the server issued, or from a time cursor if it is null. */
export function listMalformedCursors(issuedCursor) {
  const fields = issuedCursor
    ? JSON.parse(Buffer.from(issuedCursor, 'base64url'))
    : { time: new Date().toISOString(), id: UNKNOWN_ID };
  return [[], {}, ...listLeafReplacements(fields)].map((value) =>
    Buffer.from(JSON.stringify(value)).toString('base64url'),
  );
}

const MULTIPART_TYPE = 'multipart/form-data; boundary=part';
const FILE_PART_HEADER = '--part\r\nContent-Disposition: form-data; name="file"; filename';

/** Each entry is `[headers, body]`. */
export const MALFORMED_BODIES_BY_CONTENT_TYPE = {
  'application/json': [
    [{ 'Content-Type': 'application/json' }, '{"truncated":'],
    [{ 'Content-Type': 'application/json' }, '[]'],
    [{ 'Content-Type': 'application/json; charset=unknown' }, '{}'],
    [{ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' }, '{}'],
    [{ 'Content-Type': 'text/plain' }, '{}'],
  ],
  'multipart/form-data': [
    [{ 'Content-Type': MULTIPART_TYPE }, FILE_PART_HEADER],
    [{ 'Content-Type': MULTIPART_TYPE }, `${FILE_PART_HEADER}="a"\r\n\r\ntruncated`],
    [{ 'Content-Type': MULTIPART_TYPE }, `${FILE_PART_HEADER}*=utf-8''%00\r\n\r\na\r\n--part--`],
    [{ 'Content-Type': MULTIPART_TYPE }, '--part--'],
    [{ 'Content-Type': 'multipart/form-data' }, 'no boundary'],
    [{ 'Content-Type': 'application/json' }, '{}'],
  ],
};
