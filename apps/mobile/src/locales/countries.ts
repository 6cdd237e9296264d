import { countries } from 'i18n-iso-countries/langs/en.json';

/** Without case, accents or punctuation, so that "U.S.A." and "St. Lucia" are found. */
const fold = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}]+/gu, ' ')
    .trim()
    .replace(/^the /, '');

/** Where the list's first name is the formal one, and its second is what people say. */
const GOES_BY_SECOND_NAME = ['CN', 'RU', 'TW', 'US'];

/** What people also call a country: its parts, its former names, and its name at home. */
const OTHER_NAMES: Record<string, string[]> = {
  AE: ['Dubai', 'Abu Dhabi'],
  AT: ['Österreich'],
  BE: ['België', 'Belgique'],
  BR: ['Brasil'],
  CD: ['DRC', 'DR Congo', 'Congo-Kinshasa', 'Zaire'],
  CG: ['Congo-Brazzaville'],
  CH: ['Schweiz', 'Suisse'],
  CV: ['Cabo Verde'],
  DE: ['Deutschland'],
  DK: ['Danmark'],
  ES: ['España', 'Canary Islands', 'Balearic Islands'],
  FI: ['Suomi'],
  FK: ['Falklands'],
  GB: ['England', 'Scotland', 'Wales', 'Cymru', 'Northern Ireland', 'Britain'],
  GG: ['Channel Islands', 'Alderney', 'Sark'],
  IE: ['Éire', 'Republic of Ireland'],
  IR: ['Persia'],
  IT: ['Italia'],
  JE: ['Channel Islands'],
  LA: ['Laos'],
  LK: ['Ceylon'],
  MM: ['Burma'],
  MO: ['Macau'],
  NL: ['Holland', 'Nederland'],
  NO: ['Norge'],
  NZ: ['Aotearoa'],
  PL: ['Polska'],
  PT: ['Madeira', 'Azores'],
  SE: ['Sverige'],
  SK: ['Slovak Republic'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  US: ['America'],
  VA: ['Vatican'],
  VN: ['Viet Nam'],
};

const COUNTRIES = Object.entries(countries)
  .map(([code, named]) => {
    const names = [named].flat();
    const name = names[GOES_BY_SECOND_NAME.includes(code) ? 1 : 0] ?? code;
    const searchable = [...names, ...(OTHER_NAMES[code] ?? [])]
      .map(fold)
      .flatMap(folded => [folded, folded.replace('saint ', 'st ')]);
    return { code, name, searchable };
  })
  .sort(
    (a, b) =>
      Number(b.code === 'GB') - Number(a.code === 'GB') || a.name.localeCompare(b.name, 'en'),
  );

export const showCountry = (code: string) =>
  COUNTRIES.find(country => country.code === code)?.name ?? code;

/** Countries by any of their names: whole names first, then beginnings, then the rest. */
export function findCountries(text: string) {
  const wanted = fold(text);
  const tests = [
    (name: string) => name === wanted,
    (name: string) => name.startsWith(wanted),
    (name: string) => name.includes(wanted),
  ];
  return [...new Set(tests.flatMap(test => COUNTRIES.filter(one => one.searchable.some(test))))];
}
