import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenLayout } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';

/** Where a question stands in the identity check, and how to move from it. */
export interface Place {
  step: number;
  count: number;
  onBack: () => void;
  onNext: () => void;
}

export function Question({
  place,
  ...screen
}: ScreenLayout & { place: Place; children: ReactNode }) {
  const { t } = useTranslation('identity');
  const { step, count, onBack } = place;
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
