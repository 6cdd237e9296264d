import { PIN_LENGTH } from '@florin/contract';
import { toLatinDigits } from '@florin/money';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import OtpInput from 'react-native-otp-textinput';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useColors } from '@/theme/themed.component';

import { Keypad, UNSEEN_FIELD } from './keypad.component';
import { Text } from './text.component';

const OVER_THE_DOTS = { position: 'absolute', inset: 0 } as const;
const PLACES = Array.from({ length: PIN_LENGTH }, (_, place) => place);

interface Props {
  /** Called on the sixth digit. The dots are cleared when its promise settles. */
  onComplete: (pin: string) => Promise<unknown> | undefined;
  onBiometrics?: () => void;
  error?: string;
  busy?: boolean;
}

export function PinEntry({ onComplete, onBiometrics, error, busy }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const field = useRef<OtpInput>(null);
  const [pin, setPin] = useState('');
  const checking = useRef(false);
  const focus = () => field.current?.inputs[0]?.focus();

  // `autoFocus` is not enough: an opening sheet or a double tap can take the focus afterwards.
  const isReady = useDoubleTapGuard();
  useEffect(() => {
    const frame = requestAnimationFrame(focus);
    return () => cancelAnimationFrame(frame);
  }, [isReady]);

  // The library would take letters, and keep one digit of a paste across several cells.
  async function type(text: string) {
    if (checking.current || busy) return;
    const digits = toLatinDigits(text).replace(/\D/g, '').slice(0, PIN_LENGTH);
    setPin(digits);
    focus();
    if (digits.length < PIN_LENGTH) return;
    checking.current = true;
    try {
      await onComplete(digits);
    } finally {
      checking.current = false;
      setPin('');
    }
  }

  return (
    <View className="grow">
      <View className="grow items-center justify-center">
        <View className="h-12 flex-row items-center gap-4 px-4">
          {PLACES.map(place => (
            <View
              key={place}
              className={`h-3.5 w-3.5 rounded-full ${place < pin.length ? 'bg-ink' : 'bg-outline'}`}
            />
          ))}
          <OtpInput
            ref={field}
            aria-label={t('pin.label')}
            inputCount={1}
            inputCellLength={PIN_LENGTH}
            maxLength={undefined}
            value={pin}
            onChangeText={type}
            inputMode="none"
            autoComplete="off"
            autoFocus
            secureTextEntry
            caretHidden
            containerStyle={OVER_THE_DOTS}
            textInputStyle={UNSEEN_FIELD}
          />
        </View>
        <View className="min-h-10 justify-center">
          {busy || pin.length === PIN_LENGTH ? (
            <ActivityIndicator aria-label={t('loading')} color={colors.muted} />
          ) : (
            !!error && (
              <Text role="alert" variant="small" tone="negative" className="text-center">
                {error}
              </Text>
            )
          )}
        </View>
      </View>
      <Keypad
        onDigit={digit => void type(pin + digit)}
        onDelete={() => void type(pin.slice(0, -1))}
        corner={
          onBiometrics && {
            label: t('pin.useBiometrics'),
            face: FingerprintPattern,
            onPress: onBiometrics,
          }
        }
      />
    </View>
  );
}
