import { expect, it } from 'vitest';
import { findCountry, readPostalAddress } from './postal-address';

it.each([
  ['1 Example Street, London, ZZ1 1ZZ', 'London'],
  ['Flat 2\n14 Elm Rd\nDidsbury\nManchester M20 1AA\nUnited Kingdom', 'Manchester'],
  ['12 High St, Guildford, Surrey, GU1 1AA, UK', 'Guildford'],
  ['3 Mill Lane, St Albans, Hertfordshire', 'St Albans'],
  ['1 high street leeds ls1 4ab', 'leeds'],
  ['1 High St Leeds LS1 4AB', 'Leeds'],
  ['Unter den Linden 5, 10117 Berlin, Germany', 'Berlin'],
  ['Keizersgracht 1, 1015 CJ Amsterdam', 'Amsterdam'],
  ['350 Fifth Ave, New York, NY 10118, USA', 'New York'],
  ['1 George St, Sydney NSW 2000', 'Sydney'],
  ['2 Orchard Turn, Singapore 238801', 'Singapore'],
  ['Flat 2, 14 Elm Rd, M20 1AA', undefined],
])('finds the town of %j', (text, town) =>
  expect(readPostalAddress({ text, country: 'GB' }).town).toBe(town),
);

it.each([
  ['1 Example Street, London, ZZ1 1ZZ', 'GB'],
  ['Gedimino pr. 1, Vilnius, Lithuania', 'LT'],
  ['1 Example Street, Springfield', undefined],
])('finds the country of %j', (text, country) => expect(findCountry(text)).toBe(country));
