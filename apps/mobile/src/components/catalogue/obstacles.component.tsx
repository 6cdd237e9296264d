import type { FieldProblem } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';
import { Text } from '@/components/shared/text.component';

interface Props {
  obstacles: FieldProblem[];
  isLive: boolean;
  onEdit?: () => void;
}

/** Why an offer cannot be published. A live offer can break a rule that was added later. */
export function Obstacles({ obstacles, isLive, onEdit }: Props) {
  const { t } = useTranslation('catalogue');
  if (obstacles.length === 0) return null;
  return (
    <Callout
      tone="warning"
      className="mt-4"
      title={t(isLive ? 'offer.liveObstacles' : 'offer.obstacles')}
      action={onEdit && { label: t('offer.edit'), onPress: onEdit }}
    >
      {obstacles.map(({ field, message }, index) => (
        <Text key={index} variant="small" className="pt-1">
          {t(`fields.${field}`)}: {message}
        </Text>
      ))}
    </Callout>
  );
}
