import { findCountries } from './countries';

it.each([
  ['', 'GB'],
  ['England', 'GB'],
  ['scot', 'GB'],
  ['Wales', 'GB'],
  ['Northern Ireland', 'GB'],
  ['U.K.', 'GB'],
  ['Ireland', 'IE'],
  ['Holland', 'NL'],
  ['the Netherlands', 'NL'],
  ['America', 'US'],
  ['Deutschland', 'DE'],
  ['Turkey', 'TR'],
  ['Ivory Coast', 'CI'],
  ['Cote d’Ivoire', 'CI'],
  ['St. Lucia', 'LC'],
  ['Trinidad & Tobago', 'TT'],
  ['Burma', 'MM'],
  ['Jersey', 'JE'],
  ['Niger', 'NE'],
])('finds "%s" as %s first', (text, code) => {
  expect(findCountries(text)[0]?.code).toBe(code);
});

it('finds nothing for a name that no country has', () => {
  expect(findCountries('Atlantis')).toEqual([]);
});
