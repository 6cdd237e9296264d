import { reviewApi } from '@florin/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';
import { callForImage } from '@/api/call';
import { buildQueryKey } from '@/api/useApi';
import { Button } from '@/components/shared/button.component';
import { Sheet } from '@/components/shared/sheet.component';
import { Text } from '@/components/shared/text.component';

const FILL = { width: '100%', height: '100%' } as const;

export interface CasePhoto {
  /** The id of the identity check that the photo belongs to. */
  id: string;
  kind: 'document' | 'selfie';
  name: string;
}

/** The photos of a decided check load only on request, because they are personal data. */
export function IdentityPhotos({ photos, needed }: { photos: CasePhoto[]; needed: boolean }) {
  const { t } = useTranslation('review');
  const [shown, setShown] = useState(needed);
  return (
    <View className="gap-2">
      {shown ? (
        <View className="flex-row flex-wrap gap-2">
          {photos.map(photo => (
            <Photo key={photo.name} {...photo} />
          ))}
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

function Photo({ name, ...params }: CasePhoto) {
  const { t } = useTranslation(['review', 'common']);
  const [enlarged, setEnlarged] = useState(false);
  const photo = useQuery({
    queryKey: buildQueryKey(reviewApi.photo, { params }),
    queryFn: () => callForImage(reviewApi.photo, { params }),
    // The API logs each fetch as a view, so never refetch automatically.
    staleTime: 'static',
    gcTime: 0,
  });
  const picture = (
    <Image
      accessibilityLabel={name}
      source={{ uri: photo.data }}
      resizeMode="contain"
      style={FILL}
    />
  );

  return (
    <View className="grow basis-2/5 gap-2">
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
      <Sheet wide open={enlarged} title={name} onClose={() => setEnlarged(false)}>
        <View className="-mx-5 h-[520px]">{picture}</View>
      </Sheet>
    </View>
  );
}
