import { StackActions, useNavigation } from '@react-navigation/native';
import type { SendFlow, SendStep } from '@/navigation/params/send';

/** Opens a step of a payment, or returns to it if it is already in the stack. */
export function useOpenStep(flow: SendFlow) {
  const navigation = useNavigation();
  return (step: SendStep) => {
    const routes = navigation.getState()?.routes ?? [];
    const start = routes.findIndex(({ key }) => key === flow.routeKey);
    const place = routes.findIndex(({ name }, index) =>
      index === start ? step === flow.firstStep : index > start && name === step,
    );
    const above = routes.length - 1 - place;
    if (place === -1) navigation.dispatch(StackActions.push(step, flow));
    else if (above > 0) navigation.dispatch(StackActions.pop(above));
  };
}
