import { marketplaceApi, type MarketOffer } from '@florin/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { Sheet } from '@/components/shared/sheet.component';
import { useOnline } from '@/hooks/useOnline';
import { useTask } from '@/hooks/useTask';
import { openPage } from '@/platform/browser';
import { buildCommissionFact } from './offer-text';

/** Shows the link's destination and Florin's commission before it opens the partner's page. */
export function OpenOffer({ offer }: { offer: MarketOffer }) {
  const { t } = useTranslation('marketplace');
  const [asking, setAsking] = useState(false);
  const canOpen = useOnline() && offer.availability === 'open';
  // On iOS, closing the sheet also closes the browser above it, so close the sheet last.
  const browsing = useTask((url: string) => openPage(url).finally(() => setAsking(false)));
  const opening = useApiMutation(marketplaceApi.open, {
    onError: 'inline',
    onSuccess: ({ url }) => browsing.mutate(url),
  });

  function ask() {
    opening.reset();
    setAsking(true);
  }

  return (
    <>
      <Button
        label={t('offer.go', { partner: offer.partner.name })}
        disabled={!canOpen}
        onPress={ask}
      />
      <Sheet
        open={asking}
        title={t('leaving.title')}
        onClose={() => setAsking(false)}
        footer={
          <>
            {opening.error && <Callout tone="error" message={opening.error.message} />}
            <Button
              label={t('leaving.open')}
              icon={ExternalLink}
              disabled={!canOpen}
              busy={opening.isPending || browsing.isPending}
              onPress={() => opening.mutate({ params: { id: offer.id } })}
            />
          </>
        }
      >
        <FactRow label={t('leaving.leadsTo')} value={offer.destination} />
        <FactRow label={t('leaving.runBy')} value={offer.partner.legalName} />
        <FactRow
          {...buildCommissionFact(offer)}
          note={offer.commission ? t('leaving.sameOrder') : undefined}
        />
        <FactRow
          label={t('leaving.shared')}
          value={t('leaving.reference')}
          note={t('leaving.nothingPersonal')}
        />
      </Sheet>
    </>
  );
}
