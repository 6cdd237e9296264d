import { describeRecipient } from '@florin/banking';
import AtSign from 'lucide-react-native/icons/at-sign';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button, IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Screen } from '@/components/shared/screen.component';
import { TextField } from '@/components/shared/text-field.component';
import type { RecipientEntry } from '@/hooks/send/useRecipient';
import { showMoney } from '@/locales/numbers';
import { pasteText } from '@/platform/clipboard';
import { notify } from '@/state/notice.state';
import { NameDoubt } from './name-doubt.component';
import { PayeeList } from './payee-list.component';
import { ScanButton } from './scan-button.component';

const ICONS = { handle: AtSign, account: Landmark, iban: Globe };
/** About what one line of the field holds on a small phone. */
const ONE_LINE = /^.{0,22}$/;

export function RecipientStep({ entry }: { entry: RecipientEntry }) {
  const { t } = useTranslation(['send', 'common']);
  const nameField = useRef<TextInput>(null);
  const { text, reading, doubt } = entry;
  const isBank = reading !== undefined && !reading.to.handle;
  const accountName = doubt?.accountName;

  const paste = () =>
    pasteText().then(entry.paste, () =>
      notify({ message: t('recipient.pasteFailed'), tone: 'error' }),
    );

  const footer = doubt ? (
    <>
      <Button variant="secondary" label={t('recipient.anyway')} onPress={entry.acceptDoubt} />
      {!!accountName && (
        <Button
          label={t('recipient.useName', { name: accountName })}
          onPress={() => entry.correctName(accountName)}
        />
      )}
    </>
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
      footer={footer}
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
          // A pasted message keeps its lines, which tell a name from what follows it.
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
        {reading && !entry.error && <Found {...reading} />}
        {isBank && (
          <TextField
            ref={nameField}
            label={t('recipient.name')}
            hint={doubt ? undefined : t('recipient.nameHint')}
            error={entry.nameError}
            value={reading.to.name ?? ''}
            onChangeText={entry.setName}
            onSubmitEditing={entry.submit}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
        {doubt && <NameDoubt payee={doubt} />}
      </View>
      {!isBank && <PayeeList search={text} onPick={entry.pick} />}
    </Screen>
  );
}

function Found({
  to,
  wish: { amount, currency, reference },
}: NonNullable<RecipientEntry['reading']>) {
  const { t } = useTranslation(['send', 'common']);
  const kind = to.handle ? 'handle' : to.iban ? 'iban' : 'account';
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
