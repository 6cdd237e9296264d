import type { FieldChange } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/text.component';
import { showCell } from './offer-fields';

export function FieldChanges({ changes }: { changes: FieldChange[] }) {
  const { t } = useTranslation('catalogue');
  return changes.map(({ field, from, to }) => (
    <Text key={field} variant="small" tone="muted">
      {t(`fields.${field}`)}: {showCell(field, from)} →{' '}
      <Text variant="smallStrong">{showCell(field, to)}</Text>
    </Text>
  ));
}
