import { notificationsApi } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { IconButton } from '@/components/shared/button.component';

export function InboxButton() {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  const hasUnread = useApi(notificationsApi.watch).data?.latest?.read === false;
  return (
    <View>
      <IconButton
        label={t(hasUnread ? 'inbox.withUnread' : 'inbox.title')}
        icon={Bell}
        onPress={() => navigate('Inbox')}
      />
      {hasUnread && (
        <View className="pointer-events-none absolute right-2.5 top-2 h-3 w-3 rounded-full border-2 border-ground bg-accent" />
      )}
    </View>
  );
}
