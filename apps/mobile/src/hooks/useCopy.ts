import { useTranslation } from 'react-i18next';
import { copyText } from '@/platform/clipboard';
import { haptics } from '@/platform/haptics';
import { notify } from '@/state/notice.state';

/** Copies text and says so. `what` names it: "IBAN". */
export function useCopy() {
  const { t } = useTranslation();
  return (what: string, text: string) =>
    void copyText(text).then(
      () => {
        haptics.tap();
        notify({ message: t('copied', { what }), tone: 'success' });
      },
      () => notify({ message: t('copyFailed'), tone: 'error' }),
    );
}
