import { OFFER_CATEGORIES } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '@/components/shared/text.component';
import { haptics } from '@/platform/haptics';
import { chooseCategory, useMarket } from '@/state/market.state';

/** Text tabs rather than chips, so that all five fit and look different from the filters. */
export function CategoryTabs() {
  const { t } = useTranslation('marketplace');
  const chosen = useMarket(market => market.category);
  return (
    <View role="radiogroup" aria-label={t('category')} className="-mx-5 -mt-3 border-b border-rule">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-between gap-3 px-5"
      >
        {OFFER_CATEGORIES.map(category => (
          <Pressable
            key={category}
            role="radio"
            aria-checked={category === chosen}
            onPress={() => {
              haptics.tap();
              chooseCategory(category);
            }}
            className={`min-h-11 min-w-11 items-center justify-center border-b-2 active:opacity-60 ${category === chosen ? 'border-ink' : 'border-ground'}`}
          >
            <Text variant="smallStrong" tone={category === chosen ? 'ink' : 'muted'}>
              {t(`categories.${category}`)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
