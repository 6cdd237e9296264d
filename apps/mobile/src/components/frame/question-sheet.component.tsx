import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';
import { useQuestion } from '@/state/question.state';

export function QuestionSheet() {
  const { t } = useTranslation();
  const question = useQuestion(state => state.open);
  if (!question) return null;
  const { title, body, confirmLabel, cancelLabel, destructive, overLock, answer } = question;
  return (
    <Sheet
      open
      topmost
      overLock={overLock}
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => answer(false)}
          />
        </>
      }
    >
      {!!body && <Text tone="muted">{body}</Text>}
    </Sheet>
  );
}
