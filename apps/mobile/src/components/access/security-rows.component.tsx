import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/shared/list-row.component';
import { useOnline } from '@/hooks/useOnline';

const ROWS = [
  { route: 'ChangePin', icon: KeyRound, title: 'pin.change' },
  { route: 'ChangePassword', icon: LockKeyhole, title: 'changePassword.title' },
  { route: 'NewRecoveryCode', icon: RotateCcwKey, title: 'newCode.title' },
  { route: 'Devices', icon: MonitorSmartphone, title: 'devices.title' },
] as const;

export function SecurityRows() {
  const { t } = useTranslation('access');
  const { navigate } = useNavigation();
  const offline = !useOnline();
  return ROWS.map(({ route, icon, title }) => (
    <ListRow
      key={route}
      icon={icon}
      title={t(title)}
      disabled={offline}
      onPress={() => navigate(route)}
    />
  ));
}
