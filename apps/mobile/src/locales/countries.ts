import { countries } from 'i18n-iso-countries/langs/en.json';

const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();

/** Where the list's first name is the formal one, and its second is what people say. */
const GOES_BY_SECOND_NAME = ['CN', 'RU', 'TW', 'US'];

const COUNTRIES = Object.entries(countries)
  .map(([code, named]) => {
    const names = [named].flat();
    const name = names[GOES_BY_SECOND_NAME.includes(code) ? 1 : 0] ?? code;
    return { code, name, searchable: names.map(fold) };
  })
  .sort(
    (a, b) =>
      Number(b.code === 'GB') - Number(a.code === 'GB') || a.name.localeCompare(b.name, 'en'),
  );

export const showCountry = (code: string) =>
  COUNTRIES.find(country => country.code === code)?.name ?? code;

/** Countries by any of their names. The United Kingdom comes first, then A to Z. */
export function findCountries(text: string) {
  const wanted = fold(text);
  return COUNTRIES.filter(({ searchable }) => searchable.some(name => name.includes(wanted)));
}
