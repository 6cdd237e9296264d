import type { PayeeCheck, PaymentWarning } from '@florin/contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/shared/callout.component';
import { Text } from '@/components/shared/text.component';
import { describeNameCheck } from './payee-name-warning.component';

const ROUTINE: PaymentWarning[] = ['first_payment', 'may_be_checked'];

interface Props {
  payee?: PayeeCheck;
  warnings?: PaymentWarning[];
  /** Something that the sender can put right in one tap. It comes last, above its action. */
  remark?: Pick<ComponentProps<typeof Callout>, 'message' | 'action'>;
}

/** Every warning before Confirm, in one panel that takes the colour of the most serious. */
export function WarningsPanel({ payee, warnings = [], remark }: Props) {
  const { t } = useTranslation('send');
  const name = payee && describeNameCheck(payee);
  const lines = [
    name?.message,
    ...warnings.map(warning => t(`warnings.${warning}`)),
    remark?.message,
  ].filter(line => line !== undefined);
  if (lines.length === 0) return null;
  const isRoutine = warnings.every(warning => ROUTINE.includes(warning));
  return (
    <Callout
      tone={name?.tone ?? (isRoutine ? 'info' : 'warning')}
      title={name?.title}
      action={remark?.action}
    >
      <View className="gap-2">
        {lines.map(line => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
      </View>
    </Callout>
  );
}
