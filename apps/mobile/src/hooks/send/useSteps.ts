import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

type Step = 'amount' | 'recipient' | 'review';

/** Where the sender is in a payment. Any way of going back retraces their steps first. */
export function useSteps(first: Step, canReview: boolean) {
  const navigation = useNavigation();
  const [trail, setTrail] = useState([first]);

  usePreventRemove(trail.length > 1, ({ data: { action } }) => {
    const earlier = trail.slice(0, -1).filter(step => canReview || step !== 'review');
    if (action.type === 'GO_BACK' || action.type === 'POP') setTrail(earlier);
    else navigation.dispatch(action);
  });

  return {
    step: trail.at(-1),
    go: (step: Step) => setTrail(now => (now.at(-2) === step ? now.slice(0, -1) : [...now, step])),
  };
}
