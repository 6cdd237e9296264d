import { expect, it } from 'vitest';
import { NameIndex } from './name-index';

const index = new NameIndex();
const list = (given: string, surname: string, more = {}) =>
  index.add({
    uniqueId: surname,
    name: `${given} ${surname}`.trim(),
    surname,
    regime: 'Fictional',
    birthDates: [],
    weak: false,
    ...more,
  });
list('Yuri Pavlovich', 'Zhelezkovsky', { birthDates: ['dd/mm/1970', '02/03/1961'] });
list('Yusuf Karim', 'Al-Warraqani');
list('Zoë', "O'Fennimore-Blyth");
list('', 'Greywater Arms Trading LLC');
list('', 'Big Tom', { weak: true });

it.each([
  ['ZHELEZKOVSKY, Yuriy', 'Zhelezkovsky'],
  ['Юрий Железковский', 'Zhelezkovsky'],
  ['Mr Y. Zhelezkovski', 'Zhelezkovsky'],
  ['Yuri John Zhelezkvsky', 'Zhelezkovsky'],
  ['Yuri Zhelez\u200Bkovsky', 'Zhelezkovsky'],
  ['Ｙｕｒｉ Zh\u0435lezk\u043Evsky', 'Zhelezkovsky'],
  ['Yousuf Alwarakani', 'Al-Warraqani'],
  ['Zoe O Fennimore Blyth', "O'Fennimore-Blyth"],
  ['Grey Water Arms Trading Ltd', 'Greywater Arms Trading LLC'],
  ['big tom', 'Big Tom'],
])('takes %s for %s', (name, listed) => expect(index.find(name)?.uniqueId).toBe(listed));

it.each([
  'Yuri Pavlovich',
  'Olga Zhelezkovsky',
  'Zhelezkovsky',
  'Yusuf Karim Al-Amin',
  'The Greywater Arms',
  'Big Tom Plumbing',
  '',
])('clears %j', name => expect(index.find(name)).toBeUndefined());

it('clears a namesake only when born years from every listed date', () => {
  expect(index.find('Yuri Zhelezkovsky', '1972-12-31')).toBeDefined();
  expect(index.find('Yuri Zhelezkovsky', '1961-03-02')).toBeDefined();
  expect(index.find('Yuri Zhelezkovsky', '1990-01-01')).toBeUndefined();
  expect(index.find('Yusuf Al-Warraqani', '1990-01-01')).toBeDefined();
});
