import { paymentLink } from '@florin/banking';
import { isAsset, type Asset } from '@florin/money';
import { useEffect, useRef } from 'react';
import { AmountStep } from '@/components/send/amount-step.component';
import { RecipientStep } from '@/components/send/recipient-step.component';
import { ReviewStep } from '@/components/send/review-step.component';
import { useDraft } from '@/hooks/send/useDraft';
import { useRecipient } from '@/hooks/send/useRecipient';
import { useSteps } from '@/hooks/send/useSteps';
import type { Prefill } from '@/navigation/params/send';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

export function SendScreen({ route }: ScreenProps<'Send'>) {
  const { asset, to, amount, currency, reference } = route.params ?? {};
  // Written out again, so that the one reader of links checks it.
  const link =
    to === undefined
      ? undefined
      : paymentLink('', { handle: to, amount, currency: currency as Asset, reference });
  return (
    <Flow key={link ?? asset} asset={asset && isAsset(asset) ? asset : undefined} link={link} />
  );
}

export const PayAgainScreen = ({ route }: ScreenProps<'PayAgain'>) => (
  <Flow asset={route.params.currency} prefill={route.params} />
);

function Flow({ asset, link, prefill }: { asset?: Asset; link?: string; prefill?: Prefill }) {
  const { homeCurrency } = useUser();
  const draft = useDraft(asset ?? homeCurrency);
  const { step, go } = useSteps(link || prefill ? 'recipient' : 'amount', draft.hasAmount);
  const recipient = useRecipient((payee, wish) =>
    go(draft.choosePayee(payee, wish) ? 'review' : 'amount'),
  );

  const filledIn = useRef(false);
  useEffect(() => {
    if (filledIn.current) return;
    filledIn.current = true;
    if (link) recipient.follow(link);
    if (prefill) recipient.pick(prefill);
  }, [link, prefill, recipient]);

  if (step === 'recipient') return <RecipientStep entry={recipient} />;
  if (step === 'review' && draft.payee) {
    return <ReviewStep draft={draft} payee={draft.payee} onChangeAmount={() => go('amount')} />;
  }
  return (
    <AmountStep
      draft={draft}
      onChoosePayee={() => go('recipient')}
      onNext={() => go(draft.payee ? 'review' : 'recipient')}
    />
  );
}
