import { readRecipient } from '@florin/banking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';
import { findRequestToken } from '@/hooks/requests/request-link';
import { showMoney } from '@/locales/numbers';
import { peekLink } from '@/platform/links';

/**
 * Tells someone who is signed out what the link that they followed is for. A link to a handle shows
 * no name or bank details, because anyone could write one for any handle.
 */
export function WaitingLink() {
  const { t } = useTranslation('requests');
  const [link, setLink] = useState('');
  useEffect(() => void peekLink().then(url => setLink(url ?? '')), []);

  if (findRequestToken(link)) return <Callout message={t('welcome.requestLink')} />;
  const { to, amount, currency } = (link && readRecipient(link).unwrapOr(undefined)) || {};
  if (!to || !('handle' in to)) return null;
  const title =
    amount && currency
      ? t('welcome.amount', { handle: to.handle, amount: showMoney(amount, currency) })
      : t('welcome.anyAmount', { handle: to.handle });
  return <Callout title={title} message={t('welcome.handleLink')} />;
}
