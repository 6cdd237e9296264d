import { CommonActions, NavigationRouteContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';
import { navigator } from '@/navigation/navigator';
import type { AreaParams } from '@/navigation/routes';

type OpenOnDesk = <Name extends keyof AreaParams>(name: Name, params?: AreaParams[Name]) => void;

const openOver: OpenOnDesk = (name, params) => navigator.dispatch(StackActions.push(name, params));

const openInstead: OpenOnDesk = (name, params) => {
  const state = navigator.getRootState();
  if (!state) return;
  const routes = [...state.routes.slice(0, 1), { name, params }];
  navigator.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
};

/** From a screen, a case opens over it. From the queue beside the stack, it replaces what is open. */
export const useOpenOnDesk = () => (useContext(NavigationRouteContext) ? openOver : openInstead);
