import { expect, it } from 'vitest';
import { createCellReader } from './cells';

const read = (field: any, text: string, decimalComma = false) =>
  createCellReader({ decimalComma })(field, text);

it.each([
  ['apr', '6.9', '6.9'],
  ['apr', ' 6,90 % ', '6.9'],
  ['apr', '7% APR', '7.0'],
  ['apr', '6.9000000000000004', '6.9'],
  ['apr', '６．９', '6.9'],
  ['aer', '4.1', '4.10'],
  ['fundFee', '.125', '0.125'],
  ['maxLtv', '75.00%', '75'],
  ['minAmount', '£7,500', '7500.00'],
  ['minAmount', '7.500,50 £', '7500.50'],
  ['minAmount', '1.5E+04', '15000.00'],
  ['commission', '£0.00', '0.00'],
  ['maxMonths', '60 months', 60],
  ['maxMonths', '60.0', 60],
  ['endsOn', '03/04/2027', '2027-04-03'],
  ['endsOn', '3.4.27', '2027-04-03'],
  ['endsOn', '03-Apr-27', '2027-04-03'],
  ['endsOn', '3rd Sept 2027', '2027-09-03'],
  ['endsOn', 'April 3, 2027', '2027-04-03'],
  ['endsOn', '2027/04/03 00:00:00', '2027-04-03'],
  ['endsOn', '03/04/2027 2:30 PM', '2027-04-03'],
  ['endsOn', '2027-04-02T23:00:00Z', '2027-04-03'],
  ['endsOn', '46480', '2027-04-03'],
  ['kind', 'Easy Access', 'easy_access'],
  ['category', 'Loans', 'loan'],
  ['homeownersOnly', 'TRUE', true],
  ['homeownersOnly', 'No', undefined],
  ['code', 'saver-1', 'SAVER-1'],
  ['title', ' Cafe\u0301\u00A0\nloan\0', 'Café loan'],
])('reads %s from %j', (field, text, value) => {
  expect(read(field, text)._unsafeUnwrap()).toBe(value);
});

it('takes a point for thousands only in a sheet with decimal commas', () => {
  expect(read('minAmount', '7.500', true)._unsafeUnwrap()).toBe('7500.00');
  expect(read('minAmount', '£7,500', true)._unsafeUnwrap()).toBe('7500.00');
  expect(read('minAmount', '7.500')._unsafeUnwrapErr()).toMatch(/separates thousands/);
});

it.each([
  ['apr', '0.069', /per cent.*mean 6.9%/],
  ['aer', '0.0465', /mean 4.65%/],
  ['apr', '#REF!', /per cent/],
  ['apr', '-1', /per cent/],
  ['minAmount', '€500', /currency differs/],
  ['minAmount', '999999999999', /too large/],
  ['maxMonths', '5 years', /number of months/],
  ['endsOn', '4/30/2027', /day first/],
  ['endsOn', '31/02/2027', /day first/],
  ['category', 'payday', /savings, loan/],
  ['title', 'Save \uFFFD300', /UTF-8/],
  ['aer', '1'.repeat(15_000), /too long/],
  ['title', 'x'.repeat(121), /120 characters/],
])('refuses %s of %j', (field, text, message) => {
  expect(read(field, text)._unsafeUnwrapErr()).toMatch(message);
});
