import { authApi } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { forgetLink } from '@/platform/links';
import { ask } from '@/state/question.state';
import { endSession } from '@/state/session.state';

export function useSignOut() {
  const { t } = useTranslation('access');
  return async () => {
    const question = {
      title: t('signOut.title'),
      body: t('signOut.body'),
      confirmLabel: t('signOut.label'),
      overLock: true,
    };
    if (!(await ask(question))) return;
    // Signing out cannot wait for a connection. A token that the API was not told of just expires.
    void call(authApi.signOut).catch(() => {});
    await endSession('signedOut');
    forgetLink();
  };
}
