import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenLayout } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';

/** A question's step number in the identity check, and the callbacks that leave it. */
export interface StepPosition {
  step: number;
  count: number;
  onBack: () => void;
  onNext: () => void;
}

export function Question({
  position,
  ...screen
}: ScreenLayout & { position: StepPosition; children: ReactNode }) {
  const { t } = useTranslation('identity');
  const { step, count, onBack } = position;
  return (
    <Screen
      {...screen}
      onBack={onBack}
      actions={
        <Text variant="captionStrong" tone="muted" className="pr-3">
          {t('step', { step, count })}
        </Text>
      }
    />
  );
}
