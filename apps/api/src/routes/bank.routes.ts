import { bankAccountsApi, sanctionsApi } from '@florin/contract';
import { MAX_IMPORT_BYTES } from '#lib/import-file';
import { listBankAccounts, openBankAccount } from '#service/bank-accounts/bank-accounts.service';
import { describeList, importSanctions } from '#service/sanctions/sanctions.service';
import { route, type Route } from './http/route';

const LARGE = { bodyLimit: MAX_IMPORT_BYTES };

export const bankRoutes: Route[] = [
  route(bankAccountsApi.list, ({ context, caller }) => listBankAccounts(context, caller.id)),
  route(bankAccountsApi.open, ({ context, caller, body }) =>
    openBankAccount(context, caller.id, body.currency),
  ),

  route(sanctionsApi.get, ({ context }) => describeList(context)),
  route(sanctionsApi.import, ({ context, body }) => importSanctions(context, body), LARGE),
];
