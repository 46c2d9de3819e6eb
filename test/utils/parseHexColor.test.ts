import { parseHexColor } from '@/utils/parseHexColor';

it.each([
  ['#C5603F', '#C5603F'],
  ['c5603f', '#C5603F'],
  ['#f80', '#FF8800'],
  [' F80 ', '#FF8800'],
])('parses %j as %s', (input, expected) => {
  expect(parseHexColor(input)).toBe(expected);
});

it.each(['', '#', 'f8', '#ff88', '#ff8800aa', 'ggg', '##f80', 'red'])('rejects %j', (input) => {
  expect(parseHexColor(input)).toBeNull();
});
