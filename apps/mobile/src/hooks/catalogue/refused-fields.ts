import type { EditConflict } from '@florin/contract';
import type { Refusal } from '@/api/refusal';
import { i18n } from '@/locales';

interface RefusedFields<Field extends string> {
  problems: { field: Field; message: string }[];
  conflicts: EditConflict<Field>[];
}

/** What a refused save says about the fields of a form. Both lists may be empty. */
export function readRefusedFields<Field extends string>(
  { problem, message }: Refusal,
  fields: readonly Field[],
): RefusedFields<Field> {
  const { problems, conflicts = [] } = (problem ?? {}) as Partial<RefusedFields<Field>>;
  const path = problem?.field ?? '';
  const field = fields.find(each => path.split('.').includes(each));
  if (problems || !field) return { problems: problems ?? [], conflicts };
  // A schema's message starts with the field's path, such as `legalName` or `cells.title`.
  const rule = message.startsWith(`${path} `) && message.slice(path.length + 1);
  const shown = rule ? i18n.t('editor.brokenRule', { ns: 'catalogue', rule }) : message;
  return { problems: [{ field, message: shown }], conflicts };
}
