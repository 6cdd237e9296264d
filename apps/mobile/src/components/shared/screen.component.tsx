import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useService } from '@/hooks/useService';
import { useNotice } from '@/state/notice.state';
import { Badge } from './badge.component';
import { IconButton } from './button.component';
import { FittedText } from './fitted-text.component';
import { RevealingScroll } from './revealing-scroll.component';
import { UnconfirmedBar } from './unconfirmed-bar.component';

export interface ScreenLayout {
  title?: string;
  /** Ends the title in the accent colour, as with a payee's name. */
  accent?: string;
  subtitle?: string;
  beta?: boolean;
  /** Icon buttons, at the top right. */
  actions?: ReactNode;
  /** In place of going back a screen, as between the steps of a flow. */
  onBack?: () => void;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a `PagedList`, which scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

const FILL = { flex: 1 };

/** Keeps the top bar as tall as the notice that lies over it, so that the notice covers no content. */
const RoomForNotice = () => (
  <View style={{ height: useNotice(({ notice, height }) => (notice ? height : 0)) }} />
);

export function Screen({
  title,
  accent,
  subtitle,
  beta,
  actions,
  onBack,
  footer,
  scroll = true,
  onRefresh,
  children,
}: ScreenLayout) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const pull = usePullToRefresh(onRefresh);
  const { isSandbox } = useService();
  const goBack = onBack ?? (!isTab && navigation?.canGoBack() ? navigation.goBack : undefined);

  const heading = title !== undefined && (
    <View className="gap-2 pb-5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <FittedText role="heading" variant="title" accent={accent} className="max-w-full shrink">
          {title}
        </FittedText>
        {beta && <Badge label={t('beta')} tone="link" />}
      </View>
      {!!subtitle && (
        <FittedText variant="body" tone="muted">
          {subtitle}
        </FittedText>
      )}
    </View>
  );

  return (
    <View
      testID="screen"
      className="flex-1 bg-ground"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <View className="min-h-[52px] flex-row items-center px-2">
          {goBack && <IconButton label={t('back')} icon={ChevronLeft} onPress={goBack} />}
          <View className={`flex-1 flex-row px-3 ${goBack ? 'justify-end' : ''}`}>
            {isSandbox && <Badge label={t('playMoney')} />}
          </View>
          {actions}
          <RoomForNotice />
        </View>
        <UnconfirmedBar />
        {scroll ? (
          <RevealingScroll
            className="flex-1"
            tabIndex={0}
            contentContainerClassName="grow px-5 pb-6"
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...pull} />}
          >
            {heading}
            {children}
          </RevealingScroll>
        ) : (
          <View className="flex-1 px-5">
            {heading}
            {children}
          </View>
        )}
        {!!footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
