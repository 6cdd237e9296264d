import { FIAT_ASSETS } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WaitingLink } from '@/components/requests/waiting-link.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Logo } from '@/components/shared/logo.component';
import { PearlCard } from '@/components/shared/pearl-card.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import type { AccessProps } from '@/navigation/params/access';
import { useSession } from '@/state/session.state';

const TILTED = { transform: [{ rotate: '-4deg' }, { scale: 0.92 }] };

export function WelcomeScreen({ navigation }: AccessProps<'Welcome'>) {
  const { t } = useTranslation(['access', 'common']);
  const ending = useSession(state => state.ending);
  const wasEnded = ending === 'expired' || ending === 'wrongPins';

  return (
    <Screen
      footer={
        <>
          {wasEnded ? <Callout tone="error" message={t(`ended.${ending}`)} /> : <WaitingLink />}
          <Button
            label={t('welcome.signUp')}
            variant={wasEnded ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            label={t('welcome.signIn')}
            variant={wasEnded ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View className="grow justify-center pb-4">
        <View style={TILTED}>
          <PearlCard
            strip={FIAT_ASSETS.map(asset => (
              <Text key={asset} variant="captionStrong">
                {asset}
              </Text>
            ))}
          >
            <Logo size={36} />
            <Text variant="amount">{t('common:appName')}</Text>
          </PearlCard>
        </View>
      </View>
      <View className="gap-2">
        <Text role="heading" variant="title">
          {t('welcome.title')}
        </Text>
        <Text tone="muted">{t('welcome.subtitle')}</Text>
      </View>
    </Screen>
  );
}
