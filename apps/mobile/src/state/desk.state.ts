import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const SPLIT_WIDTH = 900;

interface Desk {
  /** Whether a reviewer is on the Review tab, or on a screen that belongs to it. */
  isOpen: boolean;
  /** The case that lies directly over the tabs. */
  caseId?: string;
}

export const useDesk = create<Desk>(() => ({ isOpen: false }));

export const useIsWide = () => useWindowDimensions().width >= SPLIT_WIDTH;

/** Whether the queue and the case are side by side. */
export function useIsDeskSplit() {
  const isOpen = useDesk(desk => desk.isOpen);
  return useIsWide() && isOpen;
}
