import { createReadStream } from 'node:fs';
import { expect, it } from 'vitest';
import { readSanctionsFile } from '../apps/api/src/service/sanctions/list-file';
import { NameIndex } from '../apps/api/src/service/sanctions/name-index';
import { referencePath, referenceRows } from './reference-file';

const names = await readSanctionsFile(createReadStream(referencePath('sanctions-layout.csv')));
const index = new NameIndex();
names.forEach(name => index.add(name));

it('reads twelve people, each with every date of birth', () => {
  expect(new Set(names.map(({ uniqueId }) => uniqueId)).size).toBe(12);
  expect(names.filter(({ birthDates }) => birthDates.length === 2).length).toBe(7);
});

it.each(names)('finds $name as listed, reversed and without accents', ({ name, uniqueId }) => {
  const reversed = name.split(' ').reverse().join(', ');
  const plain = name
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
  for (const form of [name, reversed, plain]) expect(index.find(form)?.uniqueId).toBe(uniqueId);
});

it('takes no country for a listed person', () =>
  expect(referenceRows('iban-examples.csv').filter(({ name }) => index.find(name))).toEqual([]));
