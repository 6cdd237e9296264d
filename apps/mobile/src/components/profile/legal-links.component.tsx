import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Text } from '@/components/shared/text.component';
import { useService } from '@/hooks/useService';
import { openPage } from '@/platform/browser';

const PAGES = ['termsUrl', 'privacyUrl'] as const;

/** The operator's terms and privacy notice, whichever of them it has set. */
export function LegalLinks({ atSignUp = false }: { atSignUp?: boolean }) {
  const { t } = useTranslation('profile');
  const operator = useService().service?.operator;
  if (!operator?.termsUrl && !operator?.privacyUrl) return null;
  return (
    <View>
      {atSignUp && !!operator.termsUrl && (
        <Text variant="small" tone="muted" className="text-center">
          {t('legal.agreement', { name: operator.name })}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {PAGES.map(page => {
          const url = operator[page];
          return url ? (
            <Button
              key={page}
              compact
              variant="link"
              label={t(`legal.${page}`)}
              onPress={() => void openPage(url)}
            />
          ) : null;
        })}
      </View>
    </View>
  );
}
