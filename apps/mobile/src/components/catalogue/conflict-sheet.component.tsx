import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';

interface Props {
  label: string;
  values: Record<'was' | 'theirs' | 'mine', string>;
  onChoose: (keepsTheirs: boolean) => void;
  onClose: () => void;
}

/** Asks which value stands, when a colleague has changed the field that the reviewer edited. */
export function ConflictSheet({ label, values, onChoose, onClose }: Props) {
  const { t } = useTranslation('catalogue');
  const footer = (
    <>
      <Button label={t('conflict.keepTheirs')} onPress={() => onChoose(true)} />
      <Button variant="secondary" label={t('conflict.useMine')} onPress={() => onChoose(false)} />
    </>
  );
  return (
    <Sheet open title={t('conflict.title', { label })} onClose={onClose} footer={footer}>
      <Text variant="small" tone="muted" className="pb-2">
        {t('conflict.help')}
      </Text>
      {(['was', 'theirs', 'mine'] as const).map(whose => (
        <FactRow key={whose} label={t(`conflict.${whose}`)} value={values[whose] || t('blank')} />
      ))}
    </Sheet>
  );
}
