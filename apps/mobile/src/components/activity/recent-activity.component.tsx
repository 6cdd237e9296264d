import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LatestActivity } from './latest-activity.component';

/** The last few transactions, with their heading, inside Home's scroll view. */
export function RecentActivity() {
  const { t } = useTranslation('activity');
  const { navigate } = useNavigation();
  return (
    <LatestActivity
      title={t('recent')}
      empty={t('empty.message')}
      query={{ limit: 4 }}
      onSeeAll={() => navigate('Tabs', { screen: 'Activity' })}
    />
  );
}
