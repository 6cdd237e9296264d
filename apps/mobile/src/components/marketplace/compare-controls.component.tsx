import { MAX_COMPARED_OFFERS, type MarketOffer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import { haptics } from '@/platform/haptics';
import { clearCompared, toggleCompared, useMarket } from '@/state/market.state';
import { notify } from '@/state/notice.state';

export function CompareTick({ offer: { id, title } }: { offer: MarketOffer }) {
  const { t } = useTranslation('marketplace');
  const ticked = useMarket(market => market.compared.includes(id));
  const tone = ticked ? 'link' : 'ink';
  return (
    <Pressable
      role="checkbox"
      aria-checked={ticked}
      aria-label={t('compare.toggleLabel', { title })}
      onPress={() => {
        haptics.tap();
        if (!toggleCompared(id)) notify(t('compare.full', { count: MAX_COMPARED_OFFERS }));
      }}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Text variant="captionStrong" tone={tone}>
        {t('compare.toggle')}
      </Text>
      <Icon icon={ticked ? SquareCheck : Square} tone={ticked ? 'link' : 'muted'} size={22} />
    </Pressable>
  );
}

export function CompareTray({ count }: { count: number }) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <Button variant="secondary" label={t('compare.clear')} onPress={clearCompared} />
      <Button
        className="flex-1"
        label={count < 2 ? t('compare.pickAnother') : t('compare.go', { count })}
        disabled={count < 2}
        onPress={() => navigation.navigate('OfferComparison')}
      />
    </View>
  );
}
