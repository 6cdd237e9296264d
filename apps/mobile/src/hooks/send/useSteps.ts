import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

type Step = 'amount' | 'recipient' | 'review';

/** Where the sender is in a payment. Any way of going back retraces their steps first. */
export function useSteps(first: Step) {
  const navigation = useNavigation();
  const [trail, setTrail] = useState([first]);

  usePreventRemove(trail.length > 1, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setTrail(trail.slice(0, -1));
    else navigation.dispatch(action);
  });

  return {
    step: trail.at(-1),
    go: (step: Step) =>
      setTrail(now => [...(now.includes(step) ? now.slice(0, now.indexOf(step)) : now), step]),
  };
}
