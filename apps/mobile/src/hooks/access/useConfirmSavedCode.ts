import { meApi } from '@florin/contract';
import { useEffect } from 'react';
import { call } from '@/api/call';
import { updateUser, useSession } from '@/state/session.state';

/** Tells the API that the recovery code was saved. After a recovery it must wait for the PIN. */
export function useConfirmSavedCode() {
  const recoveryCode = useSession(({ savedRecoveryCode, locked, session }) =>
    locked && session?.user.hasPin ? null : savedRecoveryCode,
  );
  useEffect(() => {
    if (!recoveryCode) return;
    void call(meApi.confirmRecoveryCode, { body: { recoveryCode } })
      .then(() => updateUser({ recoveryCodeConfirmed: true }))
      // If this fails the code still works, and Home keeps reminding the user to save it.
      .catch(() => {})
      .finally(() => useSession.setState({ savedRecoveryCode: null }));
  }, [recoveryCode]);
}
