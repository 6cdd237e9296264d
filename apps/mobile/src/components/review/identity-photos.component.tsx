import { reviewApi } from '@florin/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';
import { callForImage } from '@/api/call';
import { keyOf } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';

const FILL = { width: '100%', height: '100%' } as const;

/** The photos of a decided check load only when asked for, since nobody needs them by default. */
export function IdentityPhotos({ id, needed }: { id: string; needed: boolean }) {
  const { t } = useTranslation('review');
  const [shown, setShown] = useState(needed);
  return (
    <View className="gap-2">
      {shown ? (
        <View className="flex-row gap-2">
          <Photo id={id} kind="document" />
          <Photo id={id} kind="selfie" />
        </View>
      ) : (
        <Button variant="secondary" label={t('check.showPhotos')} onPress={() => setShown(true)} />
      )}
      <Text variant="caption" tone="muted">
        {t('check.photosLogged')}
      </Text>
    </View>
  );
}

function Photo(params: { id: string; kind: 'document' | 'selfie' }) {
  const { t } = useTranslation(['review', 'common']);
  const [enlarged, setEnlarged] = useState(false);
  const photo = useQuery({
    queryKey: keyOf(reviewApi.photo, { params }),
    queryFn: () => callForImage(reviewApi.photo, { params }),
    // Each fetch is logged as a view, so nothing may fetch it again unasked.
    staleTime: 'static',
    gcTime: 0,
  });
  const name = t(`check.${params.kind}`);
  const picture = (
    <Image
      accessibilityLabel={name}
      source={{ uri: photo.data }}
      resizeMode="contain"
      style={FILL}
    />
  );

  return (
    <View className="flex-1 gap-2">
      <Text variant="label">{name}</Text>
      <View className="h-48 items-center justify-center overflow-hidden rounded bg-chip">
        {photo.data && (
          <Pressable
            role="button"
            aria-label={t('check.enlarge', { photo: name })}
            className="h-full w-full active:opacity-70"
            onPress={() => setEnlarged(true)}
          >
            {picture}
          </Pressable>
        )}
        {photo.isPending && <View accessible role="progressbar" aria-label={t('common:loading')} />}
        {photo.isError && (
          <View className="px-3">
            <Text variant="small">{t('check.photoFailed')}</Text>
            <Button
              compact
              variant="link"
              label={t('common:tryAgain')}
              onPress={() => void photo.refetch()}
            />
          </View>
        )}
      </View>
      <Sheet open={enlarged} title={name} onClose={() => setEnlarged(false)}>
        <View className="-mx-5 h-[520px]">{picture}</View>
      </Sheet>
    </View>
  );
}
