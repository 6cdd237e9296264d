import { describeRecipient, findForeignBank, isAbroad } from '@florin/banking';
import AtSign from 'lucide-react-native/icons/at-sign';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button, IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { UnconfirmedCallout } from '@/components/shared/money-action.component';
import { Screen } from '@/components/shared/screen.component';
import { TextField } from '@/components/shared/text-field.component';
import type { RecipientEntry } from '@/hooks/send/useRecipient';
import { showMoney } from '@/locales/numbers';
import { pasteText } from '@/platform/clipboard';
import { notify } from '@/state/notice.state';
import { PayeeNameWarning } from './payee-name-warning.component';
import { PayeeList } from './payee-list.component';
import { ScanButton } from './scan-button.component';

const ICONS = { handle: AtSign, account: Landmark, iban: Globe, US: Globe, AU: Globe, SG: Globe };
/** Matches text that fits on one line of the field on a small phone. */
const ONE_LINE = /^.{0,22}$/;

export function RecipientStep({ entry }: { entry: RecipientEntry }) {
  const { t } = useTranslation(['send', 'common']);
  const nameField = useRef<TextInput>(null);
  const townField = useRef<TextInput>(null);
  const { text, reading, doubt } = entry;
  const isBank = reading !== undefined && !reading.to.handle;
  const hasTown = isBank && isAbroad(reading.to);
  const accountName = doubt?.accountName;

  const paste = () =>
    pasteText().then(entry.paste, () =>
      notify({ message: t('recipient.pasteFailed'), tone: 'error' }),
    );

  // The safe button goes where Continue was, so that a double tap cannot accept a wrong name.
  const actions = doubt ? (
    <View className="gap-2">
      <Button variant="secondary" label={t('recipient.anyway')} onPress={entry.acceptDoubt} />
      {accountName ? (
        <Button
          label={t('recipient.useName', { name: accountName })}
          onPress={() => entry.correctName(accountName)}
        />
      ) : (
        <Button label={t('recipient.changeName')} onPress={() => nameField.current?.focus()} />
      )}
    </View>
  ) : (
    <Button
      label={t('common:continue')}
      busy={entry.checking}
      disabled={!text.trim()}
      onPress={entry.submit}
    />
  );

  return (
    <Screen
      title={t('recipient.title')}
      actions={<ScanButton onScan={entry.follow} />}
      footer={
        <>
          <UnconfirmedCallout />
          {actions}
        </>
      }
    >
      <View className="gap-4">
        <TextField
          label={t('recipient.label')}
          placeholder={t('recipient.placeholder')}
          hint={reading ? undefined : t('recipient.hint')}
          error={entry.error}
          value={text}
          onChangeText={entry.setText}
          onSubmitEditing={() =>
            isBank && !reading.to.name ? nameField.current?.focus() : entry.submit()
          }
          // Keep a pasted message's line breaks: the parser uses them to find where a name ends.
          multiline
          blurOnSubmit
          numberOfLines={ONE_LINE.test(text) ? 1 : 3}
          style={{ minHeight: 48 }}
          autoFocus={!text}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          trailing={
            <IconButton
              className="-mr-2 self-start"
              label={t('recipient.paste')}
              icon={ClipboardPaste}
              onPress={paste}
            />
          }
        />
        {reading && !entry.error && <ParsedRecipient {...reading} />}
        {isBank && (
          <TextField
            ref={nameField}
            label={t('recipient.name')}
            hint={doubt ? undefined : t('recipient.nameHint')}
            error={entry.nameError}
            value={reading.to.name ?? ''}
            onChangeText={entry.setName}
            onSubmitEditing={() => (hasTown ? townField.current?.focus() : entry.submit())}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
        {hasTown && (
          <TextField
            ref={townField}
            label={t('recipient.town')}
            hint={t('recipient.townHint')}
            error={entry.townError}
            value={reading.to.town ?? ''}
            onChangeText={entry.setTown}
            onSubmitEditing={entry.submit}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
        {doubt && <PayeeNameWarning payee={doubt} />}
      </View>
      {!isBank && <PayeeList search={text} onPick={entry.pick} />}
    </Screen>
  );
}

function ParsedRecipient({
  to,
  prefill: { amount, currency, reference },
}: NonNullable<RecipientEntry['reading']>) {
  const { t } = useTranslation(['send', 'common']);
  const kind = to.handle
    ? 'handle'
    : to.iban
      ? 'iban'
      : (findForeignBank(to)?.country ?? 'account');
  const lines = [
    describeRecipient(to),
    amount && currency && t('recipient.asks', { amount: showMoney(amount, currency) }),
    reference && t('recipient.withReference', { reference }),
  ];
  return (
    <View aria-live="polite">
      <Callout
        icon={ICONS[kind]}
        title={t(`recipient.found.${kind}`)}
        message={lines.filter(Boolean).join('\n')}
      />
    </View>
  );
}
