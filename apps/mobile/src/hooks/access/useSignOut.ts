import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/sign-out';
import { forgetLink } from '@/platform/links';
import { ask } from '@/state/question.state';

/** Asks, then signs out. `recovering` goes on to the screen that resets the password. */
export function useSignOut(ending: 'signedOut' | 'recovering' = 'signedOut') {
  const { t } = useTranslation('access');
  return async () => {
    const question = {
      title: t('signOut.title'),
      body: t(ending === 'recovering' ? 'signOut.toRecover' : 'signOut.body'),
      confirmLabel: t('signOut.label'),
      overLock: true,
    };
    if (!(await ask(question))) return;
    await signOut(ending);
    forgetLink();
  };
}
