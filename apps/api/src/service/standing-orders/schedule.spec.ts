import { expect, it } from 'vitest';
import { dateAfter } from './schedule';

it.each([
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
  ['monthly', ['2027-12-30', '2028-01-30', '2028-02-29', '2028-03-30']],
  ['weekly', ['2027-03-21', '2027-03-28', '2027-04-04']],
] as const)('runs %s on %j', (frequency, dates) => {
  const following = dates.slice(0, -1).map(day => dateAfter(day, dates[0], frequency));
  expect(following).toEqual(dates.slice(1));
});
