import { FIAT_SYMBOLS, getDecimals, isFiat, getSeparators } from '@florin/money';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import type { TypedAmount } from '@/hooks/useAmount';
import { LOCALE } from '@/locales/numbers';
import { Keypad, UNSEEN_FIELD } from './keypad.component';
import { MoneyFigure } from './money-text.component';
import { Text } from './text.component';

const { decimal: POINT, group: GROUP } = getSeparators(LOCALE);

/** Groups what the keypad typed. Anything else is shown just as it was typed or pasted. */
function formatFigure({ text, asset }: Props['amount']) {
  const [whole = '', ...fraction] = text.split(POINT);
  if (/[^\d\s.,]/.test(text)) return text;
  const grouped = /^\d*$/.test(whole) ? (whole || '0').replace(/\B(?=(\d{3})+$)/g, GROUP) : whole;
  const figure = [grouped, ...fraction].join(POINT);
  return isFiat(asset) ? `${FIAT_SYMBOLS[asset]}${figure}` : `${figure}\u00A0${asset}`;
}

interface Props {
  amount: Omit<TypedAmount, 'set'>;
  label?: string;
  error?: string;
  onSubmit?: () => void;
  /** Shown under the figure: the balance, the fee, chips. */
  children?: ReactNode;
}

/** An amount, large and centred over a keypad that stays put. It goes in a `<Screen scroll={false}>`. */
export function AmountKeypad({ amount, label, error, onSubmit, children }: Props) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const { text, asset } = amount;
  const fraction = text.split(POINT)[1];
  const problem = amount.error ?? error;

  const type = (next: string) => {
    amount.setText(next);
    field.current?.focus();
  };
  const addDigit = (digit: string) => {
    if ((fraction?.length ?? 0) < getDecimals(asset)) type(text === '0' ? digit : text + digit);
  };
  const addPoint = () => {
    if (fraction === undefined) type((text || '0') + POINT);
  };

  return (
    <View className="flex-1">
      <ScrollView
        className="-mx-5"
        contentContainerClassName="grow items-center justify-center gap-1 px-5"
        keyboardShouldPersistTaps="handled"
      >
        <View className="min-h-12 w-full justify-center">
          <MoneyFigure aria-hidden tone={text ? 'ink' : 'muted'} className="text-center">
            {formatFigure(amount)}
          </MoneyFigure>
          <TextInput
            ref={field}
            aria-label={label ?? t('amount')}
            aria-invalid={!!problem}
            inputMode="none"
            autoComplete="off"
            autoFocus
            caretHidden
            value={text}
            onChangeText={amount.setText}
            onSubmitEditing={onSubmit}
            style={UNSEEN_FIELD}
          />
        </View>
        {!!problem && (
          <Text role="alert" variant="small" tone="negative" className="text-center">
            {problem}
          </Text>
        )}
        {children}
      </ScrollView>
      <Keypad
        onDigit={addDigit}
        onDelete={() => type(text.slice(0, -1))}
        corner={{ label: t('decimalPoint'), face: POINT, onPress: addPoint }}
      />
    </View>
  );
}
