import { readTypedDate, showDate, showMonth } from './dates';

it.each([
  ['1/3/2000', '2000-03-01'],
  [' 01 03 2000 ', '2000-03-01'],
  ['01.03.2000', '2000-03-01'],
  ['01032000', '2000-03-01'],
  ['2000-03-01', '2000-03-01'],
  ['29/02/2024', '2024-02-29'],
  ['29/02/2023', undefined],
  ['03/14/1990', undefined],
  ['1/3/00', undefined],
  ['', undefined],
])('reads %j as %s', (typed, date) => expect(readTypedDate(typed)).toBe(date));

it('shows a date that has no time zone as it is written', () => {
  expect(showDate('2000-03-01')).toBe('1 Mar 2000');
  expect(showMonth('2027-01')).toBe('January 2027');
});
