import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { Instant, nullable } from './shapes';

export const SanctionsList = Type.Object({
  designations: Type.Integer(),
  names: Type.Integer(),
  importedAt: nullable(Instant),
});
export type SanctionsList = Static<typeof SanctionsList>;

export const sanctionsApi = {
  get: endpoint({
    method: 'GET',
    path: '/admin/sanctions',
    access: 'reviewer',
    summary: 'The size and age of the sanctions list in use',
    response: SanctionsList,
  }),
  import: endpoint({
    method: 'POST',
    path: '/admin/sanctions/import',
    access: 'reviewer',
    summary: "Replace the sanctions list with a file in the UK Sanctions List's layout",
    consumes: 'text/csv',
    response: SanctionsList,
  }),
};
