import type { OfferReport, PageRequest } from '@florin/contract';
import type { Context } from '#lib/context';
import { countRowsToRead, readCursor, toPage } from '#lib/database/paging';
import { findReports, markReportsResolved } from './engagement.repository';

export const listReports = ({ db }: Context, offerId: string, { limit, cursor }: PageRequest) =>
  readCursor(cursor, ['number']).asyncMap(async position =>
    toPage(
      await findReports(db, offerId, countRowsToRead(limit), position?.[0]),
      limit,
      report => [report.id],
      ({ id, reason, note, at, resolved }): OfferReport => ({
        id: String(id),
        reason,
        note,
        at: at.toISOString(),
        resolved,
      }),
    ),
  );

export const resolveReports = ({ db }: Context, offerId: string, upTo: string) =>
  markReportsResolved(db, offerId, upTo);
