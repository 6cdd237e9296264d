import { buildPaymentLink } from '@florin/banking';
import { isAsset, type Asset } from '@florin/money';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { DebouncedWhileCovered } from '@/components/frame/page.component';
import { AmountStep } from '@/components/send/amount-step.component';
import { RecipientStep } from '@/components/send/recipient-step.component';
import { ReviewStep } from '@/components/send/review-step.component';
import { useDraft, useDraftLifetime } from '@/hooks/send/useDraft';
import { useOpenStep } from '@/hooks/send/useOpenStep';
import { usePreview } from '@/hooks/send/usePreview';
import { useRecipient } from '@/hooks/send/useRecipient';
import type { Prefill, Schedule, SendFlow } from '@/navigation/params/send';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

interface PrefillProps {
  link?: string;
  prefill?: Prefill;
}

export function SendScreen({ route }: ScreenProps<'Send'>) {
  const { asset, to, amount, currency, reference } = route.params ?? {};
  // Rebuild the link from the params, so that the usual link parser validates them.
  const link =
    to === undefined
      ? undefined
      : buildPaymentLink('', { handle: to, amount, currency: currency as Asset, reference });
  return (
    <FirstStep
      key={link ?? asset}
      asset={asset && isAsset(asset) ? asset : undefined}
      link={link}
    />
  );
}

export const PayAgainScreen = ({ route }: ScreenProps<'PayAgain'>) => (
  <FirstStep asset={route.params.currency} prefill={route.params} />
);

export const NewStandingOrderScreen = ({ route }: ScreenProps<'NewStandingOrder'>) => (
  <FirstStep asset={route.params.asset} schedule={{ frequency: 'monthly' }} />
);

export const EnterAmountScreen = ({ route }: ScreenProps<'EnterAmount'>) => (
  <Amount flow={route.params} />
);

export const ChooseRecipientScreen = ({ route }: ScreenProps<'ChooseRecipient'>) => (
  <Recipient flow={route.params} />
);

export function ConfirmPaymentScreen({
  navigation,
  route: { params: flow },
}: ScreenProps<'ConfirmPayment'>) {
  const draft = useDraft(flow);
  const openStep = useOpenStep(flow);
  // The draft is empty if the amount was deleted, or the browser went Forward after it was cleared.
  const isEmpty = useIsFocused() && !draft.request;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);
  if (!draft.payee || !draft.request) return null;
  return (
    <ReviewStep draft={draft} payee={draft.payee} onChangeAmount={() => openStep('EnterAmount')} />
  );
}

/** A payment starts with its amount, unless it comes with a payee to check. */
function FirstStep({
  asset,
  schedule,
  ...given
}: PrefillProps & { asset?: Asset; schedule?: Schedule }) {
  const { homeCurrency } = useUser();
  const routeKey = useRoute().key;
  useDraftLifetime(routeKey);
  const firstStep = given.link || given.prefill ? 'ChooseRecipient' : 'EnterAmount';
  const flow: SendFlow = { routeKey, firstStep, currency: asset ?? homeCurrency, schedule };
  return firstStep === 'EnterAmount' ? (
    <Amount flow={flow} />
  ) : (
    <Recipient flow={flow} {...given} />
  );
}

function Amount({ flow }: { flow: SendFlow }) {
  const draft = useDraft(flow);
  const openStep = useOpenStep(flow);
  const openRecipient = () => openStep('ChooseRecipient');
  const recipient = useRecipient(
    draft,
    ({ hasAmount }) => hasAmount && openStep('ConfirmPayment'),
    openRecipient,
  );
  // Preview only while this step is in front. Otherwise it would request quotes that nobody sees.
  const preview = usePreview(useIsFocused() ? draft.request : undefined);
  return (
    <DebouncedWhileCovered>
      <AmountStep
        draft={draft}
        preview={preview}
        onChoosePayee={openRecipient}
        onPickPayee={recipient.pick}
        onNext={() => openStep(draft.payee ? 'ConfirmPayment' : 'ChooseRecipient')}
      />
    </DebouncedWhileCovered>
  );
}

function Recipient({ flow, link, prefill }: PrefillProps & { flow: SendFlow }) {
  const draft = useDraft(flow);
  const openStep = useOpenStep(flow);
  const recipient = useRecipient(draft, ({ hasAmount }) =>
    openStep(hasAmount ? 'ConfirmPayment' : 'EnterAmount'),
  );

  const filledIn = useRef(false);
  useEffect(() => {
    if (filledIn.current) return;
    filledIn.current = true;
    if (link) recipient.follow(link);
    if (prefill) recipient.pick(prefill);
  }, [link, prefill, recipient]);

  return (
    <DebouncedWhileCovered>
      <RecipientStep entry={recipient} />
    </DebouncedWhileCovered>
  );
}
