import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickAction } from '@/components/shared/quick-action.component';

export function DeskTools() {
  const { t } = useTranslation('review');
  const { navigate } = useNavigation();
  return (
    <View className="flex-row pb-3">
      <QuickAction label={t('tools.log')} icon={ScrollText} onPress={() => navigate('ReviewLog')} />
      <QuickAction
        label={t('tools.bank')}
        icon={Landmark}
        onPress={() => navigate('BankExceptions')}
      />
      <QuickAction
        label={t('tools.catalogue')}
        icon={Store}
        onPress={() => navigate('Catalogue')}
      />
      <QuickAction label={t('tools.books')} icon={Scale} onPress={() => navigate('ReviewBooks')} />
    </View>
  );
}
