import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnconfirmedWrites } from '@/api/write-call';
import { Callout } from '@/components/shared/callout.component';

/** Shown on every screen until the API says whether a change was saved. */
export function UnconfirmedBar() {
  const { t } = useTranslation();
  const isShown = useUnconfirmedWrites(state => state.keys.length > 0);
  if (!isShown) return null;
  return (
    <View role="status" className="px-5 pb-2">
      <Callout
        tone="warning"
        title={t('unconfirmed.changeTitle')}
        message={t('unconfirmed.change')}
      />
    </View>
  );
}
