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
list('', 'JOINT STOCK COMPANY KRASMETALLIK');
list('', 'ORVANOIL OIL COMPANY');
list('', 'DELMARO PETROCHEM FZE');
list('', 'NORTH STAR TRADING LLC');
list('Aleksandr Petrovich', 'TARNOVETSKY');
list('Muhammad Husayn', 'AL-QARDUSI');
list('Abd al-Rahman Yusuf', 'AL-MUTAYRANI');
list('Jürgen', 'MÜHLBÖCK');
list('Yevhen', 'SHCHERBYNETS');
list('Долматов Игнат Семёнович', '', { uniqueId: 'Dolmatov' });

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
  ['JSC Krasmetallik', 'JOINT STOCK COMPANY KRASMETALLIK'],
  ['AO Krasmetallik', 'JOINT STOCK COMPANY KRASMETALLIK'],
  ['Krasmetallik', 'JOINT STOCK COMPANY KRASMETALLIK'],
  ['JSCKRASMETALLIK', 'JOINT STOCK COMPANY KRASMETALLIK'],
  ['Акционерное общество «Красметаллик»', 'JOINT STOCK COMPANY KRASMETALLIK'],
  ['Krasmetallik Trading p.l.c.', 'JOINT STOCK COMPANY KRASMETALLIK'],
  ['Orvanoil Oil Co', 'ORVANOIL OIL COMPANY'],
  ['Delmaro Petrochem', 'DELMARO PETROCHEM FZE'],
  ['Northstar Trading (Cyprus) Ltd', 'NORTH STAR TRADING LLC'],
  ['Alexander Tarnovetsky', 'TARNOVETSKY'],
  ['Aleksandr Tarnovetsky Consulting Services', 'TARNOVETSKY'],
  ['Aleksandr Tarnovetsky Kitchens and Bathrooms', 'TARNOVETSKY'],
  ['Aleksnadr Tarn0vetsky', 'TARNOVETSKY'],
  ['Mohammed Al Qardusi', 'AL-QARDUSI'],
  ['محمد حسين القردوسي', 'AL-QARDUSI'],
  ['Abdulrahman Al Mutairani', 'AL-MUTAYRANI'],
  ['Abdurrahman Almutairani', 'AL-MUTAYRANI'],
  ['Yevhen Shcherbynes', 'SHCHERBYNETS'],
  ['Juergen Muehlboeck', 'MÜHLBÖCK'],
  ['JurgenMuhlbock', 'MÜHLBÖCK'],
  ['Evgeny Shcherbinets', 'SHCHERBYNETS'],
  ['Ignat Dolmatov', 'Dolmatov'],
])('takes %s for %s', (name, listed) => expect(index.find(name)?.uniqueId).toBe(listed));

it.each([
  'Yuri Pavlovich',
  'Olga Zhelezkovsky',
  'Zhelezkovsky',
  'Yusuf Karim Al-Amin',
  'The Greywater Arms',
  'Big Tom Plumbing',
  'Star Trading North Wales',
  'Delmaro Bakery',
  'Aleksandr Ivanovich Tarnovetsky',
  '',
])('clears %j', name => expect(index.find(name)).toBeUndefined());

it('clears a namesake only when born years from every listed date', () => {
  expect(index.find('Yuri Zhelezkovsky', '1972-12-31')).toBeDefined();
  expect(index.find('Yuri Zhelezkovsky', '1961-03-02')).toBeDefined();
  expect(index.find('Yuri Zhelezkovsky', '1990-01-01')).toBeUndefined();
  expect(index.find('Yusuf Al-Warraqani', '1990-01-01')).toBeDefined();
});
