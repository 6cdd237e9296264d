import { TAX_BANDS, type OfferCategory } from '@florin/contract';
import { toMinor } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '@/components/shared/amount-field.component';
import { Button } from '@/components/shared/button.component';
import { ChipField } from '@/components/shared/chip-field.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import { QUESTIONS } from '@/hooks/marketplace/useCircumstances';
import { usePlanForm, type PlanForm } from '@/hooks/marketplace/usePlanForm';
import { showTerm } from '@/locales/dates';
import { showPounds } from '@/locales/numbers';
import { showLoanToValue } from './offer-text';

export function PlanSheet({ category, onClose }: { category: OfferCategory; onClose: () => void }) {
  const { t } = useTranslation('marketplace');
  const form = usePlanForm(category);
  const { amounts, errors } = form;
  const { terms, about } = QUESTIONS[category];
  const section = category === 'savings' ? 'tax' : 'criteria';
  const questions = about.filter(name => name !== 'propertyValue');
  function apply() {
    form.apply();
    onClose();
  }

  return (
    <Sheet
      open
      title={t('plan.title')}
      onClose={onClose}
      footer={<Button label={t('plan.apply')} disabled={!form.isValid} onPress={apply} />}
    >
      <View className="gap-4 pt-2">
        {category === 'mortgage' ? (
          <PropertyFields form={form} />
        ) : (
          <Amount form={form} category={category} />
        )}
        {terms.length > 0 && (
          <View className="gap-1">
            <TextField
              selectTextOnFocus
              label={t('plan.termMonths')}
              inputMode="numeric"
              value={form.term}
              onChangeText={form.setTerm}
              error={errors.term}
            />
            <ChipChoice
              label={t('plan.term')}
              value={form.termMonths}
              onChange={months => form.setTerm(String(months))}
              options={terms.map(value => ({ value, label: showTerm(value) }))}
            />
          </View>
        )}
        {questions.length > 0 && (
          <View className="border-t border-rule pt-4">
            <Text variant="strong">{t(`plan.about.${section}.title`)}</Text>
            <Text variant="small" tone="muted">
              {t(`plan.about.${section}.privacy`)}
            </Text>
          </View>
        )}
        {questions.map(name =>
          name === 'homeowner' ? (
            <ChipField
              key={name}
              label={t('plan.homeowner')}
              value={form.homeowner}
              onChange={form.setHomeowner}
              options={[
                { value: true, label: t('plan.yes') },
                { value: false, label: t('plan.no') },
              ]}
            />
          ) : name === 'taxBand' ? (
            <ChipField
              wrap
              key={name}
              label={t('plan.taxBand')}
              value={form.taxBand}
              onChange={form.setTaxBand}
              options={[undefined, ...TAX_BANDS].map(value => ({
                value,
                label: t(`taxBands.${value ?? 'unknown'}`),
              }))}
            />
          ) : (
            <AmountField
              key={name}
              label={t(`plan.${name}`)}
              amount={amounts[name]}
              error={errors[name]}
            />
          ),
        )}
      </View>
    </Sheet>
  );
}

function Amount({
  form,
  category,
}: {
  form: PlanForm;
  category: Exclude<OfferCategory, 'mortgage'>;
}) {
  const { t } = useTranslation('marketplace');
  const { amounts, errors, balance } = form;
  return (
    <View>
      <AmountField
        selectTextOnFocus
        label={t(`plan.amount.${category}`)}
        amount={amounts.amount}
        error={errors.amount}
      />
      {!!balance && amounts.amount.decimal !== balance && (
        <Button
          compact
          variant="link"
          label={t('plan.useBalance', { amount: showPounds(balance) })}
          onPress={() => amounts.amount.set(toMinor(balance, 'GBP'))}
        />
      )}
    </View>
  );
}

function PropertyFields({ form: { amount, amounts, errors } }: { form: PlanForm }) {
  const { t } = useTranslation('marketplace');
  const price = amounts.propertyValue.decimal;
  return (
    <>
      {(['propertyValue', 'deposit'] as const).map(name => (
        <AmountField
          selectTextOnFocus
          key={name}
          label={t(`plan.${name}`)}
          amount={amounts[name]}
          error={errors[name]}
        />
      ))}
      {!!amount && (
        <Text variant="smallStrong" aria-live="polite">
          {[
            t('plan.borrowing', { amount: showPounds(amount) }),
            price && showLoanToValue(amount, price),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
    </>
  );
}
