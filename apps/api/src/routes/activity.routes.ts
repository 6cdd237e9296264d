import { activityApi, receiptsApi } from '@florin/contract';
import { fontFile } from '#lib/documents/fonts';
import { HTML } from '#lib/documents/html';
import { UNLISTED_PAGE } from '#lib/documents/public-page';
import { listTransactions } from '#service/activity/activity.service';
import { exportTransactions } from '#service/activity/export.service';
import { listQuestions } from '#service/activity/questions.service';
import { checkLink, makeLink, revokeLink } from '#service/receipts/links.service';
import { getReceipt, getReceiptPdf } from '#service/receipts/receipts.service';
import { renderStatementHtml } from '#service/statements/statement-html';
import { describeStatement } from '#service/statements/statements.service';
import { watchForHangUp } from './http/hang-up';
import { route, type Download } from './http/route';

const PDF = 'application/pdf';

export const activityRoutes = [
  route(activityApi.list, ({ context, caller, query }) =>
    listTransactions(context, caller.id, query),
  ),
  route(activityApi.export, async ({ context, caller, query }) =>
    (await exportTransactions(context, caller.id, query)).map(body => ({
      body,
      contentType: 'text/csv; charset=utf-8',
      filename: 'florin-activity.csv',
    })),
  ),
  route(activityApi.questions, ({ context, caller }) => listQuestions(context, caller.id)),
  route(activityApi.statement, async ({ context, caller, query, request }) =>
    (await describeStatement(context, caller, query)).asyncMap(
      async (statement): Promise<Download> => {
        if (/^\s*text\/html/i.test(request.headers.accept ?? ''))
          return { contentType: HTML, body: renderStatementHtml(statement) };
        const { renderStatementPdf } = await import('#service/statements/statement-pdf');
        return {
          contentType: PDF,
          filename: statement.filename,
          body: await renderStatementPdf(statement, watchForHangUp(request)),
        };
      },
    ),
  ),
  route(activityApi.font, ({ params }) => ({
    contentType: 'font/ttf',
    body: fontFile(params.weight),
    headers: { 'cache-control': 'public, max-age=604800' },
  })),
  route(receiptsApi.get, ({ context, caller, params }) => getReceipt(context, caller, params.id)),
  route(receiptsApi.pdf, async ({ context, caller, params }) =>
    (await getReceiptPdf(context, caller, params.id)).map(body => ({
      body,
      contentType: PDF,
      filename: `florin-receipt-${params.id.slice(-8)}.pdf`,
    })),
  ),
  route(receiptsApi.makeLink, ({ context, caller, params, body }) =>
    makeLink(context, caller.id, params.id, body),
  ),
  route(receiptsApi.revokeLink, ({ context, caller, params }) =>
    revokeLink(context, caller.id, params.id),
  ),
  route(receiptsApi.check, async ({ context, params }) => ({
    ...(await checkLink(context, params.token)),
    ...UNLISTED_PAGE,
  })),
];
