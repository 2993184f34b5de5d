import { parseNumber } from './parseNumber';

test.each([
  ['21', 21],
  [' 21,5 ', 21.5],
  ['\u00a021.5\u202f', 21.5],
  ['-5', -5],
  ['−5', -5],
  ['– 2,5', -2.5],
  ['+3', 3],
  [',5', 0.5],
  ['5,', 5],
  ['-0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', '-', ',', '1,2,3', '1 2', '12abc', '1e3', '0x10', 'Infinity', '--1'])(
  'rejects %j',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);
