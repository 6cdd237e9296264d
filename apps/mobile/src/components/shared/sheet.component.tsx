import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSteadied } from '@/hooks/useSteadied';
import { Overlay } from '@/platform/overlay';
import { useSession } from '@/state/session.state';
import { Themed } from '@/theme/themed.component';
import { IconButton } from './button.component';
import { Text } from './text.component';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  overLock?: boolean;
  /** For the app's own prompts, which may open over another sheet. */
  topmost?: boolean;
  children?: ReactNode;
}

const AT_THE_FOOT = { flex: 1, justifyContent: 'flex-end', alignItems: 'center' } as const;

/** A prompt opens under the finger, where a second tap would type a digit or say yes. */
const DoubleTapShield = () =>
  useSteadied() ? null : (
    <View className="absolute inset-0" onStartShouldSetResponder={() => true} />
  );

export function Sheet({ open, title, onClose, footer, overLock, topmost, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A sheet would float above the lock screen.
  const locked = useSession(state => state.session !== null && state.locked);
  if (!open || (locked && !overLock)) return null;

  return (
    <Overlay label={title} topmost={topmost} onDismiss={onClose}>
      <Themed className="flex-1">
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top + 16 }}>
          <KeyboardAvoidingView behavior="padding" style={AT_THE_FOOT}>
            <View
              aria-hidden
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            <View
              className="w-full max-w-phone shrink rounded-t-2xl bg-ground"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton label={t('close')} icon={X} onPress={onClose} />
              </View>
              <ScrollView contentContainerClassName="px-5" keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
              {!!footer && <View className="gap-2 px-5 pt-4">{footer}</View>}
            </View>
          </KeyboardAvoidingView>
        </View>
        {topmost && <DoubleTapShield />}
      </Themed>
    </Overlay>
  );
}
