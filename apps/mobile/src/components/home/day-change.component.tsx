import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/text.component';
import { showChange, showChangeSize } from '@/locales/rates';

/** A 24-hour change, as the API gives it: "-1.25". */
export function DayChange({ change }: { change: string }) {
  const { t } = useTranslation('home');
  const value = Number(change);
  const percent = showChangeSize(value);
  if (value === 0)
    return (
      <Text tabular variant="small" tone="muted">
        {percent}
      </Text>
    );
  const isUp = value > 0;
  return (
    <Text
      tabular
      variant="small"
      tone={isUp ? 'positive' : 'negative'}
      accessibilityLabel={t(isUp ? 'change.up' : 'change.down', { percent })}
    >
      {showChange(value)}
    </Text>
  );
}
