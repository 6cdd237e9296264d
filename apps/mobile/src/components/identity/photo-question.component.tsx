import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Icon } from '@/components/shared/icon.component';
import { takePhoto } from '@/platform/camera';
import type { Photo } from '@/platform/camera.types';
import { Question, type Place } from './question.component';

const SUBJECTS = {
  document: { lens: 'back', icon: IdCard, frame: 'aspect-[3/2] w-full rounded-2xl' },
  selfie: { lens: 'front', icon: ScanFace, frame: 'h-56 w-56 self-center rounded-full' },
} as const;

const FILL = { width: '100%', height: '100%' } as const;

interface Props {
  name: keyof typeof SUBJECTS;
  place: Place;
  value: Photo | undefined;
  onChange: (photo: Photo) => void;
}

export function PhotoQuestion({ name, place, value, onChange }: Props) {
  const { t } = useTranslation(['identity', 'common']);
  const [problem, setProblem] = useState<'denied' | 'tooLarge' | 'failed'>();
  const { lens, icon, frame } = SUBJECTS[name];

  async function take() {
    const shot = await takePhoto(lens).catch(() => 'failed' as const);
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
      <Button
        icon={Camera}
        variant={value ? 'secondary' : 'primary'}
        label={t(value ? 'photo.retake' : 'photo.take')}
        onPress={take}
      />
      {value && <Button label={t('common:continue')} onPress={place.onNext} />}
    </>
  );

  return (
    <Question place={place} title={t(`${name}.title`)} subtitle={t(`${name}.hint`)} footer={footer}>
      <View className={`items-center justify-center overflow-hidden bg-chip ${frame}`}>
        {value ? (
          <Image accessibilityLabel={t(`${name}.label`)} source={{ uri: value.uri }} style={FILL} />
        ) : (
          <Icon icon={icon} size={56} tone="muted" />
        )}
      </View>
    </Question>
  );
}
