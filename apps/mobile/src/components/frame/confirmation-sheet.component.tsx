import { useTranslation } from 'react-i18next';
import { PinEntry } from '@/components/shared/pin-entry.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';
import { usePinCheck } from '@/hooks/usePinCheck';
import {
  useConfirmation,
  withdrawConfirmation,
  type ConfirmationRequest,
} from '@/state/confirmation.state';

/** The one place where the PIN or biometrics confirm a call. */
export function ConfirmationSheet() {
  const request = useConfirmation(state => state.request);
  return request && <OpenSheet {...request} />;
}

function OpenSheet({ summary, pinOnly, submit }: ConfirmationRequest) {
  const { t } = useTranslation();
  const check = usePinCheck(submit, { pinOnly, prompt: summary });
  return (
    <Sheet open topmost title={t('pin.confirmTitle')} onClose={withdrawConfirmation}>
      {!!summary && (
        <Text tone="muted" className="pb-2">
          {summary}
        </Text>
      )}
      <PinEntry {...check} />
    </Sheet>
  );
}
