import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** A grey bar, sized by its classes. */
export const Skeleton = ({ className }: { className: string }) => (
  <View className={`rounded bg-chip ${className}`} />
);

export function SkeletonRows({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} className="h-[66px] flex-row items-center gap-3">
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
          <Skeleton className="h-4 w-16" />
        </View>
      ))}
    </View>
  );
}
