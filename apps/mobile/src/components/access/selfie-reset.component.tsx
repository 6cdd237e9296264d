import { pinResetApi } from '@florin/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { toRefusal } from '@/api/refusal';
import { useApi } from '@/api/useApi';
import { PhotoQuestion } from '@/components/identity/photo-question.component';
import { Callout } from '@/components/shared/callout.component';
import type { Photo } from '@/platform/camera.types';
import { updateSession } from '@/state/session.state';
import { NewPin } from './new-pin.component';

const POLL_INTERVAL_MS = 5000;
const TONES = { pending: 'info', passed: 'success', failed: 'error' } as const;

async function requestReset(password: string, pin: string, selfie: Photo) {
  const body = new FormData();
  body.append('password', password);
  body.append('pin', pin);
  body.append('selfie', selfie.upload);
  try {
    await call(pinResetApi.request, { body });
  } catch (error) {
    const gotThrough =
      !toRefusal(error).isFinal && (await call(pinResetApi.get)).status === 'pending';
    if (!gotThrough) throw error;
  }
  updateSession({ awaitsPinReset: true });
}

interface Props {
  password: string;
  onSent: () => void;
  onBack: () => void;
}

/** Takes a selfie and a new PIN. The PIN works only after a reviewer approves the selfie. */
export function SelfieReset({ password, onSent, onBack }: Props) {
  const { t } = useTranslation('access');
  const [selfie, setSelfie] = useState<Photo>();
  const [isChosen, setChosen] = useState(false);
  useEffect(() => () => selfie?.discard(), [selfie]);

  if (selfie && isChosen) {
    const save = (pin: string) => requestReset(password, pin, selfie).then(onSent);
    return <NewPin save={save} onBack={() => setChosen(false)} />;
  }
  return (
    <PhotoQuestion
      name="selfie"
      wording={{ title: t('newDevice.selfie'), subtitle: t('selfieReset.hint') }}
      position={{ step: 1, count: 2, onBack, onNext: () => setChosen(true) }}
      value={selfie}
      onChange={setSelfie}
    />
  );
}

export function SelfieResetStatus() {
  const { t } = useTranslation('access');
  const { data } = useApi(pinResetApi.get, {}, { refetchInterval: POLL_INTERVAL_MS, gcTime: 0 });
  if (!data || data.status === 'none') return null;
  return (
    <Callout
      className="mt-4"
      tone={TONES[data.status]}
      title={t(`selfieReset.${data.status}.title`)}
      message={data.reason ?? t(`selfieReset.${data.status}.message`)}
    />
  );
}
