import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/shared/text-field.component';

/** Why a reviewer proposes a correction. */
export function ReasonField(props: { value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation('books');
  return (
    <TextField label={t('corrections.reason')} hint={t('corrections.reasonHint')} {...props} />
  );
}
