// Values that get past a careless schema and then trouble PostgreSQL, a parser or a library.
export const texts = [
  ['', ' ', '\0', 'a\0b', '\ud800', 'a\udfff', '😀', 'İß', '\u202e', '\u0301', 'a\r\nb'],
  ['%', '_', '\\', "'", '"', '(', '[a', '{a,b}', '=1+1', '__proto__', 'constructor', 'null'],
  ['0', '-1', '1e9', '+39', '9'.repeat(19), '9'.repeat(40), 'x'.repeat(64), 'è'.repeat(2000)],
].flat();

export const numbers = [0, -1, 0.5, 1e-7, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e21];

export const months = ['0000-01', '0001-01', '0099-12', '1969-12', '2027-00', '2027-13', '9999-12'];

export const days = ['2027-02-29', '9999-12-31', 'infinity', ...months.map((each) => `${each}-01`)];

export const instants = days.map((day) => `${day}T23:59:59.999Z`);

export const uuids = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF',
];

export const structures = [null, true, [], {}, [[]], [null], { length: 1e9 }, { toString: 1 }];

export const bodies = [
  '',
  '{',
  '{"__proto__":{"role":"agent"}}',
  '{"a":1e999}',
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  `${'{"selection":'.repeat(4000)}1${'}'.repeat(4000)}`,
  JSON.stringify('x'.repeat(70_000)),
  'Numero;Nome\n"3400000000;\0',
  Buffer.from([0xff, 0xfe, 0, 0xd8]),
  Buffer.from('PK\x03\x04 and then no archive'),
];

export const contentTypes = [
  'text/plain',
  'application/json; charset=utf-16',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'application/octet-stream',
  ';',
];
