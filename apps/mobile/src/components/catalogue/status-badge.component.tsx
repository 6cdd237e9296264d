import type { CatalogueOffer } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/shared/badge.component';

const TONES = { draft: 'link', published: 'positive', paused: 'warning', ended: 'muted' } as const;

export function StatusBadge({ offer: { heldBack, fields } }: { offer: CatalogueOffer }) {
  const { t } = useTranslation('catalogue');
  return heldBack ? (
    <Badge label={t(`heldBack.${heldBack}`)} tone="warning" />
  ) : (
    <Badge label={t(`choices.${fields.status}`)} tone={TONES[fields.status]} />
  );
}
