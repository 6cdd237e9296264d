import countries from 'i18n-iso-countries';
import type { TypedAddress } from './bank-rail';

// Florin stores an address as it was typed, and banks want its town and country as separate fields.

export interface PostalAddress {
  town?: string;
  country: string;
  /** What comes before the town. */
  street?: string;
}

/** At the start of a line, "St" is a saint, as in St Albans. */
const STREET_WORD =
  /(?<!^)\b(?:street|st|road|rd|avenue|ave|lane|ln|drive|close|way|place|square|terrace|crescent|gardens|court|row|mews|boulevard|blvd)\b\.?|^(?:flat|apartment|apt|suite|unit|floor|po box)\b/gi;

/** British counties and nations, which people write after the town. */
const COUNTY =
  /^(?:.*shire|county .*|co\.? .*|greater .*|(?:east |west )?sussex|west midlands|tyne and wear|isle of wight|cornwall|cumbria|devon|dorset|essex|kent|merseyside|middlesex|norfolk|northumberland|rutland|somerset|suffolk|surrey|england|scotland|wales|northern ireland)$/i;

/** The short name of a US, Canadian or Australian state, such as NY or NSW. */
const STATE = /(?:^| )(?:[A-Z]{2}|NSW|VIC|QLD|TAS|ACT)$/;

const CITY_STATE = /^(?:singapore|monaco|luxembourg|gibraltar|hong kong)$/i;
const UK_POSTCODE = /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b/i;

const splitLines = (text: string) =>
  text
    .split(/[,;\n]/)
    .map(line => line.trim())
    .filter(Boolean);

const readCountryName = (name: string) => countries.getAlpha2Code(name, 'en');

/** Drops what is in brackets, and any word with a digit, which is a postcode or a house number. */
const keepPlaceName = (text: string) =>
  text
    .replace(/\([^)]*\)|\S*\d\S*(?: [A-Z]{2}\b)?/g, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(STATE, '')
    .replace(/\.$/, '');

function readPlace(line: string, index: number) {
  const street = [...line.matchAll(STREET_WORD)].at(-1);
  if (street) return keepPlaceName(line.slice(street.index + street[0].length));
  // A first line with a number is the street, whatever its language calls one.
  return index === 0 && /\d/.test(line) ? '' : keepPlaceName(line);
}

/** The town is the last place that is not a county or the country. An address may have none. */
export function readPostalAddress({ text, country }: TypedAddress): PostalAddress {
  const lines = splitLines(text);
  const places = lines.map(readPlace);
  const townAt = places.findLastIndex(
    place =>
      /\p{L}{2}/u.test(place) &&
      !COUNTY.test(place) &&
      (!readCountryName(place) || CITY_STATE.test(place)),
  );
  const street = (townAt > 0 ? lines.slice(0, townAt) : lines).join(', ');
  return { town: places[townAt], country, street };
}

/** The country that an address ends with, or the UK if it has a UK postcode. */
export const findCountry = (text: string) =>
  readCountryName(keepPlaceName(splitLines(text).at(-1) ?? '')) ??
  (UK_POSTCODE.test(text) ? 'GB' : undefined);
