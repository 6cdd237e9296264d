import type { KycDetails } from '@florin/contract';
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
import { keepDraftDuring, type Answers, type FormPurpose } from '@/state/identity-draft.state';
import { ask } from '@/state/question.state';

const QUESTIONS: Record<FormPurpose, (keyof Answers)[]> = {
  identity: ['legalName', 'dob', 'country', 'address', 'document', 'selfie'],
  details: ['legalName', 'country', 'address', 'document', 'selfie'],
};

interface Props {
  purpose: FormPurpose;
  /** The answers to start from. */
  earlier: KycDetails | null | undefined;
  onClose: () => void;
}

export function IdentityFormScreen({ purpose, earlier, onClose }: Props) {
  const { t } = useTranslation(['identity', 'common']);
  const navigation = useNavigation();
  const online = useOnline();
  const form = useIdentityForm(purpose, earlier, onClose);
  const { answers, dob, bind, sending, submit, hasChanges, resumedAt } = form;
  const questions = QUESTIONS[purpose];
  const lastPage = questions.length;
  // The system may have deleted a photo during a restart. If so, ask for it again.
  const [index, setIndex] = useState(() =>
    resumedAt ? questions.indexOf(answers.document ? resumedAt : 'document') : 0,
  );
  // True while a question is reopened from the summary page, so that Next returns there.
  const [correcting, setCorrecting] = useState(false);

  const mayLeave = async () =>
    !hasChanges ||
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
  usePreventRemove(hasChanges || index > 0, async ({ data: { action } }) => {
    if (index > 0 && ['GO_BACK', 'POP'].includes(action.type)) move(index - 1);
    else if (await mayLeave()) navigation.dispatch(action);
  });

  const position = {
    step: index + 1,
    count: lastPage + 1,
    onNext: () => move(correcting ? lastPage : index + 1),
    async onBack() {
      if (index > 0) move(index - 1);
      else if (await mayLeave()) onClose();
    },
  };

  const name = questions[index];
  if (name === 'country') return <CountryQuestion position={position} {...bind(name)} />;
  if (name === 'document' || name === 'selfie') {
    const isProof = purpose === 'details' && name === 'document';
    return (
      <PhotoQuestion
        key={name}
        name={name}
        position={position}
        wording={isProof ? t('change.proof', { returnObjects: true }) : undefined}
        aroundCamera={open => keepDraftDuring({ purpose, question: name, answers }, open)}
        {...bind(name)}
      />
    );
  }
  if (name) return <TextQuestion key={name} name={name} position={position} {...bind(name)} />;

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
      position={position}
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
      {questions.map((question, at) => (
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
