import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { QuickAction } from '@/components/shared/quick-action.component';
import { useOpenOnDesk } from '@/hooks/review/useOpenOnDesk';

const TOOLS = [
  { label: 'desk:customers', icon: Users, screen: 'ReviewCustomers' },
  { label: 'tools.log', icon: ScrollText, screen: 'ReviewLog' },
  { label: 'tools.bank', icon: Landmark, screen: 'BankExceptions' },
  { label: 'tools.catalogue', icon: Store, screen: 'Catalogue' },
  { label: 'tools.books', icon: Scale, screen: 'ReviewBooks' },
] as const;

export function DeskTools() {
  const { t } = useTranslation(['review', 'desk']);
  const open = useOpenOnDesk();
  const minWidth = 60 * Math.min(useWindowDimensions().fontScale, 1.3);
  return (
    <View className="-mx-3 flex-row flex-wrap gap-y-3 pb-3">
      {TOOLS.map(({ label, icon, screen }) => (
        <View key={screen} className="max-w-[25%] flex-1 flex-row" style={{ minWidth }}>
          <QuickAction label={t(label)} icon={icon} onPress={() => open(screen)} />
        </View>
      ))}
    </View>
  );
}
