import { expect, it } from 'vitest';
import { NameIndex } from '../apps/api/src/service/sanctions/name-index';
import { referenceRows } from './reference-file';

// Pairs of names that OpenSanctions labelled as the same or not.
const pairs = referenceRows('name-pairs.csv');

function shareMatched(kind: string, isSame: boolean) {
  const chosen = pairs.filter(pair => pair.kind === kind && pair.match === String(isSame));
  const matched = chosen.filter(({ typed, listed }) => {
    const index = new NameIndex();
    const surname = kind === 'person' ? listed.split(' ').at(-1) : listed;
    index.add({ uniqueId: '1', name: listed, surname, regime: '', birthDates: [], weak: false });
    return index.find(typed);
  });
  return matched.length / chosen.length;
}

it.each(['person', 'company'])('finds 85%% of each %s, with at most 25%% false', kind => {
  expect(shareMatched(kind, true)).toBeGreaterThanOrEqual(0.85);
  expect(shareMatched(kind, false)).toBeLessThanOrEqual(0.25);
});
