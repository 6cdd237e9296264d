import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBoundary } from '@/components/frame/error-boundaries.component';
import { DeskQueue } from '@/components/review/desk-queue.component';
import { Text } from '@/components/shared/text.component';
import { navigator } from '@/navigation/navigator';
import type { AreaParams } from '@/navigation/routes';
import { ROUTES } from '@/screens/areas';
import { useDesk, useIsDeskSplit } from '@/state/desk.state';
import { useUser } from '@/state/session.state';

function followNavigation() {
  const [tabs, ...over] = navigator.getRootState()?.routes ?? [];
  const tab = tabs?.state?.routes[tabs.state.index ?? 0]?.name;
  const isForReviewers = over.some(
    ({ name }) => ROUTES[name as keyof AreaParams].access === 'reviewer',
  );
  const params: { id?: string; userId?: string } | undefined = over[0]?.params;
  useDesk.setState({
    isOpen: tab === 'Review' || isForReviewers,
    caseId: params?.id ?? params?.userId,
  });
}

/** On a wide screen, keeps a reviewer's queue beside the stack, in which each case opens. */
export function DeskLayout({ isReady, children }: { isReady: boolean; children: ReactNode }) {
  const isReviewer = useUser().role === 'reviewer';
  useEffect(() => {
    if (!isReady || !isReviewer) return;
    followNavigation();
    const stopFollowing = navigator.addListener('state', followNavigation);
    return () => {
      stopFollowing();
      useDesk.setState({ isOpen: false });
    };
  }, [isReady, isReviewer]);

  return (
    <View className="flex-1 flex-row">
      {useIsDeskSplit() && <QueuePane />}
      <View className="flex-1">{children}</View>
    </View>
  );
}

function QueuePane() {
  const { t } = useTranslation('review');
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View className="w-[400px] border-r border-rule px-5" style={{ paddingTop }}>
      <Text role="heading" variant="title" className="py-5">
        {t('title')}
      </Text>
      <ScreenBoundary>
        <DeskQueue />
      </ScreenBoundary>
    </View>
  );
}
