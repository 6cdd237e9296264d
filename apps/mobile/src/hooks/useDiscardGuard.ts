import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '@/state/question.state';

/** Asks before unsaved typing is left behind. Call what it returns once the form is saved. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    const question = { ...t('discard', { returnObjects: true }), destructive: true };
    if (saved.current || (await ask(question))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
