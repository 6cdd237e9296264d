import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { Overlay } from '@/platform/overlay';
import { useIsWide } from '@/state/desk.state';
import { useSession } from '@/state/session.state';
import { Themed } from '@/theme/themed.component';
import { IconButton } from './button.component';
import { DoubleTapShield } from './double-tap-shield.component';
import { RevealContext, RevealingScroll } from './revealing-scroll.component';
import { Text } from './text.component';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** As wide as the desk, for a picture that has to be read. */
  wide?: boolean;
  overLock?: boolean;
  /** For the app's own prompts, which may open over another sheet. */
  topmost?: boolean;
  children?: ReactNode;
}

const AT_THE_FOOT = { flex: 1, justifyContent: 'flex-end', alignItems: 'center' } as const;
const CENTRED = { ...AT_THE_FOOT, justifyContent: 'center', paddingBottom: 16 } as const;

/** A prompt opens under the finger, where a second tap would type a digit or say yes. */
const PromptShield = () =>
  useDoubleTapGuard() ? null : (
    <View className="absolute inset-0" onStartShouldSetResponder={() => true} />
  );

export function Sheet({ open, title, onClose, footer, wide, overLock, topmost, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCentred = useIsWide();
  // Hidden while locked, or it would float above the lock screen.
  const locked = useSession(state => state.session !== null && state.locked);
  if (!open || (locked && !overLock)) return null;

  return (
    <Overlay label={title} topmost={topmost} onDismiss={onClose}>
      <Themed className="flex-1">
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top + 16 }}>
          <KeyboardAvoidingView behavior="padding" style={isCentred ? CENTRED : AT_THE_FOOT}>
            <View
              aria-hidden
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            <View
              className={`w-full shrink bg-ground ${wide ? 'max-w-desk' : 'max-w-phone'} ${isCentred ? 'rounded-2xl' : 'rounded-t-2xl'}`}
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton label={t('close')} icon={X} onPress={onClose} />
              </View>
              <RevealingScroll
                className="shrink"
                tabIndex={0}
                contentContainerClassName="px-5"
                keyboardShouldPersistTaps="handled"
              >
                {children}
              </RevealingScroll>
              {/* An error here is in sight already, and must not scroll the screen behind. */}
              <RevealContext value={null}>
                {!!footer && <View className="gap-2 px-5 pt-4">{footer}</View>}
              </RevealContext>
            </View>
          </KeyboardAvoidingView>
        </View>
        {topmost ? <PromptShield /> : <DoubleTapShield />}
      </Themed>
    </Overlay>
  );
}
