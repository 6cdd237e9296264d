import type { KycDetails } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared/text.component';
import { showCountry } from '@/locales/countries';

const FIELDS = ['legalName', 'address', 'country'] as const;

const showField = (details: KycDetails, field: (typeof FIELDS)[number]) =>
  field === 'country' ? showCountry(details.country) : details[field];

/** Shows the verified details beside the customer's requested changes. */
export function ChangedDetails({ before, after }: { before: KycDetails; after: KycDetails }) {
  const { t } = useTranslation('identity');
  return (
    <View>
      {FIELDS.map(field => {
        const label = t(`${field}.label`);
        const isChanged = before[field] !== after[field];
        return (
          <View key={field} className="flex-row gap-4 border-b border-rule py-3">
            <View className="flex-1 gap-1">
              <Text variant="label">{t('review.onFile', { label })}</Text>
              <Text selectable>{showField(before, field)}</Text>
            </View>
            <View className="flex-1 gap-1">
              <Text variant="label">{t('review.askedFor')}</Text>
              <Text
                selectable
                variant={isChanged ? 'strong' : 'body'}
                tone={isChanged ? 'link' : 'muted'}
              >
                {isChanged ? showField(after, field) : t('review.unchanged')}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
