import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Icon } from '@/components/shared/icon.component';
import { takePhoto } from '@/platform/camera';
import type { Photo, Shot } from '@/platform/camera.types';
import { Question, type StepPosition } from './question.component';

const SUBJECTS = {
  // The frame takes the height that is left, so that a small phone shows all four corners.
  document: {
    lens: 'back',
    icon: IdCard,
    frame: 'max-h-[440px] min-h-40 grow rounded',
    fit: 'contain',
  },
  selfie: {
    lens: 'front',
    icon: ScanFace,
    frame: 'h-56 w-56 self-center rounded-full',
    fit: 'cover',
  },
} as const;

interface Props {
  name: keyof typeof SUBJECTS;
  position: StepPosition;
  value: Photo | undefined;
  onChange: (photo: Photo) => void;
  /** Replaces the default title and subtitle. */
  wording?: { title: string; subtitle: string };
  /** Wraps the call that opens the camera, for example to save a draft first. */
  aroundCamera?: (open: () => Promise<Shot>) => Promise<Shot>;
}

export function PhotoQuestion({
  name,
  position,
  value,
  onChange,
  wording,
  aroundCamera = open => open(),
}: Props) {
  const { t } = useTranslation(['identity', 'common']);
  const [problem, setProblem] = useState<'denied' | 'tooLarge' | 'failed'>();
  const { lens, icon, frame, fit } = SUBJECTS[name];

  async function take() {
    const shot = await aroundCamera(() => takePhoto(lens)).catch(() => 'failed' as const);
    setProblem(typeof shot === 'object' || shot === 'cancelled' ? undefined : shot);
    if (typeof shot !== 'object') return;
    value?.discard();
    onChange(shot);
  }

  const footer = (
    <>
      {problem === 'denied' ? (
        <Callout
          tone="warning"
          title={t('photo.deniedTitle')}
          message={t('photo.denied')}
          action={{ label: t('photo.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      ) : (
        problem && <Callout tone="error" message={t(`photo.${problem}`)} />
      )}
      <View className="flex-row gap-2">
        <Button
          inRow
          icon={Camera}
          variant={value ? 'secondary' : 'primary'}
          label={t(value ? 'photo.retake' : 'photo.take')}
          onPress={take}
        />
        {value && <Button inRow label={t('common:continue')} onPress={position.onNext} />}
      </View>
    </>
  );

  return (
    <Question
      position={position}
      title={t(`${name}.title`)}
      subtitle={t(`${name}.hint`)}
      footer={footer}
      {...wording}
    >
      <View className={`items-center justify-center overflow-hidden bg-chip ${frame}`}>
        {value ? (
          <Image
            accessibilityLabel={t(`${name}.label`)}
            source={{ uri: value.uri }}
            resizeMode={fit}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon icon={icon} size={56} tone="muted" />
        )}
      </View>
    </Question>
  );
}
