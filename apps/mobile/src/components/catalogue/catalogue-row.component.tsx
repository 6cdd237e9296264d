import type { CatalogueOffer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/shared/text.component';
import { StatusBadge } from './status-badge.component';

export function CatalogueRow({ offer }: { offer: CatalogueOffer }) {
  const { t } = useTranslation('catalogue');
  const { navigate } = useNavigation();
  const { id, fields, views, opens, openReports } = offer;
  return (
    <Pressable
      role="button"
      onPress={() => navigate('CatalogueOffer', { id })}
      className="gap-0.5 border-b border-rule py-3 active:opacity-60"
    >
      <View className="flex-row items-start gap-3">
        <Text variant="strong" className="flex-1">
          {fields.title}
        </Text>
        <StatusBadge offer={offer} />
      </View>
      <Text variant="small" tone="muted">
        {[fields.partner, fields.code].join(' · ')}
      </Text>
      <View className="flex-row flex-wrap gap-x-3">
        <Text tabular variant="caption" tone="muted">
          {[t('views', { count: views }), t('opens', { count: opens })].join(' · ')}
        </Text>
        {openReports > 0 && (
          <Text variant="captionStrong" tone="negative">
            {t('openReports', { count: openReports })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
