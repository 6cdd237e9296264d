import { useTranslation } from 'react-i18next';
import { PinChange } from '@/components/access/pin-change.component';
import type { ScreenProps } from '@/navigation/routes';
import { notify } from '@/state/notice.state';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { t } = useTranslation('access');
  const finish = () => {
    notify({ message: t('pin.changed'), tone: 'success' });
    navigation.goBack();
  };
  return <PinChange by="pin" onDone={finish} />;
}
