import { expect, test } from 'vitest';
import { birthYearTextSchema } from './birthYearText';

test.each([
  [' 1990 ', 1990],
  ['１９９０', 1990],
  ['', null],
])('%j is read as %j', (text, year) => {
  expect(birthYearTextSchema.parse(text)).toBe(year);
});

test.each(['90', '1899', '9999', '2e3', '0x7c6', '1990.0', 'soon'])('%j is refused with one reason', (text) => {
  expect(birthYearTextSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'birthYearRange' }]);
});
