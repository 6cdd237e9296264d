import { DateTime } from 'luxon';
import { toPlainCharacters } from './text';

const LONDON = { zone: 'Europe/London' };
// Of the English locales, this is the one that shortens September to "Sep" as spreadsheets do.
const ENGLISH = { locale: 'en-US', zone: 'utc' };

const DAY_FORMATS = [
  'yyyy M d',
  'd M yy',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yyyy',
  'MMMM d yyyy',
].map(format => DateTime.buildFormatParser(format, ENGLISH));

const ISO_DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d[\d:.,+Z-]*$/;
const TIME =
  /,?[ T](?<hour>\d\d?)(?<rest>:\d\d(?::\d\d(?:[.,]\d+)?)?) ?(?<half>[AP]M)? ?(?<zone>Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;

/** A spreadsheet stores a date as the days since its epoch, and the time as a fraction of a day. */
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);
const SECONDS_PER_DAY = 86_400;

/**
 * Parses a date, with or without a time, which is London's unless it names an offset. In a numeric
 * date the day comes first. One that can only be month first is not read, since its neighbours in
 * the file would then be misread.
 */
export function parseDateTime(cell: string): DateTime<true> | undefined {
  const text = toPlainCharacters(cell);
  const iso = ISO_DATE_TIME.test(text) ? text : toIsoDateTime(text);
  const parsed = iso === undefined ? undefined : DateTime.fromISO(iso, LONDON);
  return parsed?.isValid ? parsed : undefined;
}

function toIsoDateTime(text: string) {
  const time = TIME.exec(text);
  const day = parseDay(text.slice(0, time?.index));
  if (!day?.isValid) return undefined;
  if (!time?.groups) return day.toFormat("yyyy-MM-dd'T'HH:mm:ss");

  const { rest = '', half, zone = '' } = time.groups;
  let hour = Number(time.groups.hour);
  if (half && hour > 12) return undefined;
  if (half) hour = (hour % 12) + (half.toUpperCase() === 'PM' ? 12 : 0);
  const offset = zone.replace(/^[A-Z]+$/i, 'Z');
  return `${day.toISODate()}T${String(hour).padStart(2, '0')}${rest}${offset}`;
}

function parseDay(text: string) {
  if (SERIAL_NUMBER.test(text)) {
    const seconds = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
    return SPREADSHEET_EPOCH.plus({ seconds });
  }
  const parts = text
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/[ ./,-]+/g, ' ');
  for (const format of DAY_FORMATS) {
    const day = DateTime.fromFormatParser(parts, format, ENGLISH);
    if (day.isValid) return day;
  }
}
