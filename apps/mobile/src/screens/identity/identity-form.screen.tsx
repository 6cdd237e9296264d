import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryQuestion } from '@/components/identity/country-question.component';
import { PhotoQuestion } from '@/components/identity/photo-question.component';
import { Question } from '@/components/identity/question.component';
import { TextQuestion } from '@/components/identity/text-question.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { useIdentityForm } from '@/hooks/identity/useIdentityForm';
import { useOnline } from '@/hooks/useOnline';
import { showCountry } from '@/locales/countries';
import { showDate } from '@/locales/dates';
import { ask } from '@/state/question.state';

const QUESTIONS = ['legalName', 'dob', 'country', 'address', 'document', 'selfie'] as const;
const CHECK = QUESTIONS.length;

export function IdentityFormScreen({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['identity', 'common']);
  const navigation = useNavigation();
  const online = useOnline();
  const { answers, dob, bind, sending, submit } = useIdentityForm(onClose);
  const [index, setIndex] = useState(0);
  // A question opened from the last page goes straight back to it.
  const [correcting, setCorrecting] = useState(false);

  const mayLeave = async () =>
    !answers.legalName ||
    ask({
      title: t('leave.title'),
      body: t('leave.body'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    });
  const move = (to: number, toCorrect = false) => {
    setIndex(to);
    setCorrecting(toCorrect);
  };

  // Android's back button and iOS's swipe step back through the questions.
  usePreventRemove(answers.legalName !== '', async ({ data: { action } }) => {
    if (index > 0 && ['GO_BACK', 'POP'].includes(action.type)) move(index - 1);
    else if (await mayLeave()) navigation.dispatch(action);
  });

  const place = {
    step: index + 1,
    count: CHECK + 1,
    onNext: () => move(correcting ? CHECK : index + 1),
    async onBack() {
      if (index > 0) move(index - 1);
      else if (await mayLeave()) onClose();
    },
  };

  const name = QUESTIONS[index];
  if (name === 'country') return <CountryQuestion place={place} {...bind(name)} />;
  if (name === 'document' || name === 'selfie')
    return <PhotoQuestion key={name} name={name} place={place} {...bind(name)} />;
  if (name) return <TextQuestion key={name} name={name} place={place} {...bind(name)} />;

  const taken = t('photo.taken');
  const shown = {
    ...answers,
    dob: showDate(dob),
    country: showCountry(answers.country),
    document: taken,
    selfie: taken,
  };
  return (
    <Question
      place={place}
      title={t('check.title')}
      footer={
        <>
          {!online && <Callout tone="warning" message={t('common:offline.title')} />}
          {sending.error && <Callout tone="error" message={sending.error.message} />}
          <Button
            label={t('check.submit')}
            busy={sending.isPending}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      {QUESTIONS.map((question, at) => (
        <ListRow
          key={question}
          title={shown[question]}
          subtitle={t(`${question}.label`)}
          onPress={() => move(at, true)}
        />
      ))}
    </Question>
  );
}
