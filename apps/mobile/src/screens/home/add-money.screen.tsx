import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/button.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Text } from '@/components/shared/text.component';
import { useService } from '@/hooks/useService';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

export function AddMoneyScreen({ navigation, route }: ScreenProps<'AddMoney'>) {
  const { t } = useTranslation('home');
  const { handle } = useUser();
  const { isSandbox } = useService();
  return (
    <Screen
      title={t('addMoney')}
      footer={
        isSandbox && (
          <Button
            label={t('add.play')}
            onPress={() => navigation.navigate('PlayMoney', route.params)}
          />
        )
      }
    >
      <Section title={t('add.fromFlorin')}>
        <Text variant="small" tone="muted">
          {t('add.fromFlorinHint')}
        </Text>
        <CopyRow label={t('add.handle')} value={`@${handle}`} />
      </Section>
    </Screen>
  );
}
