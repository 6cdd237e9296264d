import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsDeskSplit } from '@/state/desk.state';
import { useSession } from '@/state/session.state';

/** Centres the app at the width of a phone, or of the reviewer's desk. */
export function AppFrame({ children }: { children: ReactNode }) {
  const locked = useSession(state => state.locked);
  const width = useIsDeskSplit() && !locked ? 'max-w-desk' : 'max-w-phone';
  return (
    <View className="flex-1 items-center bg-bar">
      <View role="main" className={`w-full flex-1 overflow-hidden bg-ground ${width}`}>
        {children}
      </View>
    </View>
  );
}
