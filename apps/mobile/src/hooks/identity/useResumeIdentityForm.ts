import { useEffect } from 'react';
import { navigator } from '@/navigation/navigator';
import { takeStoredDraft, useResumedDraft } from '@/state/identity-draft.state';

/** Reopens the identity form where it was, if Android killed the app behind the camera. */
export function useResumeIdentityForm() {
  useEffect(() => {
    void takeStoredDraft()
      .catch(() => undefined)
      .then(draft => {
        if (!draft) return;
        useResumedDraft.setState({ draft });
        navigator.navigate(draft.purpose === 'identity' ? 'Identity' : 'ChangeDetails');
      });
  }, []);
}
