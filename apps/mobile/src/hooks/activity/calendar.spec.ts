import { listPresetRanges, listTaxYears, listWeeks, monthsBetween } from './calendar';

test('the usual ranges cross the ends of months and years', () => {
  expect(listPresetRanges(new Date(2028, 0, 3, 23, 59))).toMatchObject([
    { name: 'any' },
    { from: '2027-12-28' },
    { from: '2028-01-01', to: '2028-01-31' },
    { from: '2027-12-01', to: '2027-12-31' },
    { from: '2028-01-01', to: '2028-12-31' },
  ]);
  expect(listPresetRanges(new Date(2028, 2, 31))[3]).toMatchObject({ to: '2028-02-29' });
});

test('statement months are London’s', () => {
  expect(monthsBetween('2027-06-30T22:59:59Z', '2027-06-30T23:00:00Z')).toEqual([
    '2027-07',
    '2027-06',
  ]);
  expect(monthsBetween('2026-11-30T23:30:00Z', '2027-01-06T09:00:00Z')).toEqual([
    '2027-01',
    '2026-12',
    '2026-11',
  ]);
});

test('a tax year begins at London’s midnight on 6 April', () => {
  expect(listTaxYears('2027-04-05T22:59:59Z', '2027-04-05T23:00:00Z')).toEqual([2027, 2026]);
});

test('a calendar starts on a Monday and holds the whole month', () => {
  const days = listWeeks('2027-08').flat();
  expect([days[0], days.at(-1)]).toEqual(['2027-07-26', '2027-09-05']);
});
