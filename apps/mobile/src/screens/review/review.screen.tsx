import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeskQueue } from '@/components/review/desk-queue.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { Screen } from '@/components/shared/screen.component';
import { useIsWide } from '@/state/desk.state';

export function ReviewScreen() {
  const { t } = useTranslation(['review', 'desk']);
  // On a wide screen the queue is in a pane of its own, beside this tab.
  if (useIsWide())
    return (
      <Screen>
        <View className="flex-1 justify-center">
          <EmptyState icon={Inbox} {...t('desk:choose', { returnObjects: true })} />
        </View>
      </Screen>
    );
  return (
    <Screen title={t('title')} scroll={false}>
      <DeskQueue />
    </Screen>
  );
}
