import type { ListedName } from '@florin/database';

const fictional = (id: number, given: string, surname: string, ...birthDates: string[]) => ({
  uniqueId: `SANDBOX${id}`,
  name: `${given} ${surname}`.trim(),
  surname,
  regime: 'Fictional sandbox list',
  birthDates,
  weak: false,
});

/** What the sandbox screens against until a list is imported. */
export const FICTIONAL_LIST: ListedName[] = [
  fictional(1, 'Viktor', 'Blackthorn'),
  fictional(2, 'Marguerite Odile', 'Vandersloop', '09/04/1972'),
  fictional(3, '', 'Greywater Arms Trading LLC'),
];
