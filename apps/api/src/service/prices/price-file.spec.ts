import { describe, expect, it } from 'vitest';
import { readPriceFile } from './price-file';

const NOW = new Date('2027-07-10T12:00:00Z');
const read = (file: string | Buffer) => readPriceFile(Buffer.from(file), NOW);
const pricesIn = async (file: string | Buffer) => (await read(file))._unsafeUnwrap().prices;

describe('a price file', () => {
  it.each([
    ['plain', 'asset,gbp\nETH,2400.5\nXRP,1.625'],
    ['with a mark and Windows line ends', '\uFEFFAsset,GBP\r\neth,2400.50\r\nxrp,1.625\r\n,\r\n'],
    ['formatted', 'Closing prices\n\nName,Symbol,Price (£)\nEther,ETH,"£2,400.50"\n,XRP,£1.625'],
    ['from a European spreadsheet', 'sep=;\nasset;price\nETH;2.400,50\nXRP;1,625'],
    ['grouped with spaces', 'asset\tgbp\n ETH \t2\u202F400,5 GBP\nXRP\t1,625'],
    ['in UTF-16', Buffer.from('\uFEFFasset\tgbp\r\nETH\t2400.5\r\nXRP\t1.625\r\n', 'utf16le')],
    ['with exponents and noise', 'asset,gbp\nETH,2.4005E+03\nXRP,1.6250000000000002'],
    ['with a totals row', 'asset,gbp\nETH,2400.5\nXRP,1.625\nTotal,2402.125'],
    ['with its header repeated', 'asset,gbp\nETH,2400.5\nasset,gbp\nXRP,1.625'],
    ['with pegs and repeats', 'asset,gbp\nGBP,1.00\nETH,2400.5\nETH,2400.50\nXRP,1.625'],
  ])('is read %s', async (_, file) => {
    expect(await pricesIn(file)).toEqual([
      { asset: 'ETH', gbp: '2400.5', at: NOW },
      { asset: 'XRP', gbp: '1.625', at: NOW },
    ]);
  });

  it.each([
    ['2027-07-01T09:30:00Z', '2027-07-01T09:30:00Z'],
    ['2027-07-01 09:30:00 UTC', '2027-07-01T09:30:00Z'],
    ['2027-07-01 09:30', '2027-07-01T08:30:00Z'],
    ['1/7/2027 9:30', '2027-07-01T08:30:00Z'],
    ['4 Jan 2027', '2027-01-04T00:00:00Z'],
    ['04-Jan-27', '2027-01-04T00:00:00Z'],
    ['2027/01/04', '2027-01-04T00:00:00Z'],
    ['46391', '2027-01-04T00:00:00Z'],
    ['04/01/2027 2:30 PM', '2027-01-04T14:30:00Z'],
    ['02.01.27', '2027-01-02T00:00:00Z'],
  ])('reads the time %s', async (typed, moment) => {
    expect((await pricesIn(`date,asset,gbp\n${typed},ETH,1`))[0]?.at).toEqual(new Date(moment));
  });

  it('joins a date and a time, and names the columns that it ignores', async () => {
    expect(
      (await read('Date,Time,Asset,GBP,Source\n01/07/2027,09:30,ETH,1,x'))._unsafeUnwrap(),
    ).toEqual({
      prices: [{ asset: 'ETH', gbp: '1', at: new Date('2027-07-01T08:30:00Z') }],
      ignoredColumns: ['Source'],
    });
  });

  it.each([
    ['', /No row names the columns/],
    ['asset,Price ($)\nETH,1', /No row names the columns/],
    ['asset,gbp,price\nETH,1,2', /two columns for gbp/],
    ['asset,gbp', /no prices/],
    ['asset,gbp\nETH,"1', /never closed/],
    ['asset,gbp\nETH,2,400.50', /Row 2 has a value under no heading/],
    ['asset,gbp\nETH,"2,400"', /Row 2: "2,400" could be 2400 or 2.4/],
    ['asset;gbp\nETH;2.400', /could be 2.4 or 2400/],
    ['asset,gbp\nETH,1\nDOGE,1', /Row 3: "DOGE" is not one/],
    ['asset,gbp\nETH,$5', /not a price in pounds/],
    ['asset,gbp\nETH,-5', /not a price in pounds/],
    ['asset,gbp\nETH,', /not a price in pounds/],
    ['asset,gbp\nETH,0', /above zero/],
    ['asset,price,currency\nETH,5,USD', /in GBP, not "USD"/],
    ['asset,gbp\nFLN,2', /always worth 1 GBP/],
    ['asset,gbp\nETH,1\nETH,2', /already has another price/],
    ['asset,gbp,at\nETH,1,', /not a time/],
    ['asset,gbp,at\nETH,1,01/31/2027', /day first/],
    ['asset,gbp,at\nETH,1,7/8/2027', /the day comes first/],
    ['asset,gbp,note\nETH,1', /Row 2 has fewer cells than the header/],
    ['asset,gbp,time\nETH,1,09:30', /not a time/],
    ['asset,gbp,at\nETH,1,2027-07-11', /in the future/],
    [Buffer.from('asset,gbp\nETH,£5', 'latin1'), /CSV UTF-8/],
  ])('refuses %j', async (file, problem) => {
    expect((await read(file))._unsafeUnwrapErr()).toMatch(problem);
  });

  it('has at most 20,000 rows', async () => {
    expect(await pricesIn(`asset,gbp\n${'ETH,1\n'.repeat(20_000)}`)).toHaveLength(1);
    expect((await read(`asset,gbp\n${'ETH,1\n'.repeat(20_001)}`))._unsafeUnwrapErr()).toMatch(
      /at most/,
    );
  });
});
