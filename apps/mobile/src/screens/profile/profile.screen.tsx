import { meApi } from '@florin/contract';
import { FIAT_ASSETS } from '@florin/money';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Percent from 'lucide-react-native/icons/percent';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { SecurityRows } from '@/components/access/security-rows.component';
import { BiometricsToggle } from '@/components/profile/biometrics-toggle.component';
import { LegalLinks } from '@/components/profile/legal-links.component';
import { AssetIcon } from '@/components/shared/asset-icon.component';
import { Avatar } from '@/components/shared/avatar.component';
import { Badge } from '@/components/shared/badge.component';
import { Button } from '@/components/shared/button.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { FittedText } from '@/components/shared/fitted-text.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Screen } from '@/components/shared/screen.component';
import { Section } from '@/components/shared/section.component';
import { Select } from '@/components/shared/select.component';
import { Text } from '@/components/shared/text.component';
import { Toggle } from '@/components/shared/toggle.component';
import { useSignOut } from '@/hooks/access/useSignOut';
import { useOnline } from '@/hooks/useOnline';
import { useService } from '@/hooks/useService';
import { updateUser, useUser } from '@/state/session.state';

const STATUS_TONES = {
  none: 'muted',
  pending: 'warning',
  passed: 'positive',
  failed: 'negative',
} as const;

function Preferences() {
  const { t } = useTranslation(['profile', 'common']);
  const user = useUser();
  const offline = !useOnline();
  const save = useApiMutation(meApi.update, { onSuccess: updateUser });
  const { homeCurrency, bannersEnabled } = { ...user, ...(save.isPending && save.variables.body) };

  return (
    <Section title={t('preferences')}>
      <Select
        label={t('homeCurrency')}
        value={homeCurrency}
        options={FIAT_ASSETS.map(asset => ({
          value: asset,
          label: t(`common:assets.${asset}`),
          leading: <AssetIcon asset={asset} size={36} />,
        }))}
        onChange={chosen => save.mutate({ body: { homeCurrency: chosen } })}
        trigger={open => (
          <ListRow
            icon={Coins}
            title={t('homeCurrency')}
            trailing={homeCurrency}
            disabled={offline}
            onPress={open}
          />
        )}
      />
      <Toggle
        icon={Bell}
        label={t('notifications')}
        subtitle={t('notificationsHint')}
        value={bannersEnabled}
        disabled={offline}
        onChange={on => save.mutate({ body: { bannersEnabled: on } })}
      />
    </Section>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common', 'access', 'help']);
  const { navigate } = useNavigation();
  const { legalName, handle, email, kycStatus, role } = useUser();
  const operator = useService().service?.operator;
  const signOut = useSignOut();

  return (
    <Screen title={t('common:tabs.profile')}>
      <View className="flex-row items-center gap-4 pb-2">
        <Avatar name={legalName ?? handle} size={56} />
        <View className="flex-1">
          <FittedText variant="heading" beside={72}>
            {legalName ?? `@${handle}`}
          </FittedText>
          <FittedText variant="small" tone="muted" beside={72}>
            {email}
          </FittedText>
        </View>
      </View>
      <CopyRow label={t('handle')} value={`@${handle}`} />
      <ListRow
        icon={ShieldCheck}
        title={t('identity')}
        trailing={<Badge label={t(`status.${kycStatus}`)} tone={STATUS_TONES[kycStatus]} />}
        onPress={() => navigate('Identity')}
      />
      <ListRow
        icon={UserRound}
        title={t('details.title')}
        onPress={() => navigate('YourDetails')}
      />
      <ListRow icon={Percent} title={t('fees')} onPress={() => navigate('Fees')} />
      <ListRow icon={LifeBuoy} title={t('help:title')} onPress={() => navigate('Help')} />
      {role === 'reviewer' && (
        <ListRow icon={Store} title={t('catalogue')} onPress={() => navigate('Catalogue')} />
      )}

      <Section title={t('security')}>
        <SecurityRows />
        <BiometricsToggle />
        {kycStatus === 'passed' && (
          <ListRow icon={Ban} title={t('blocked')} onPress={() => navigate('BlockedPeople')} />
        )}
      </Section>
      <Preferences />

      <Button
        className="mt-6"
        variant="secondary"
        icon={LogOut}
        label={t('access:signOut.label')}
        onPress={signOut}
      />
      {operator && (
        <Text variant="caption" tone="muted" className="pt-5 text-center">
          {[t('operatedBy', operator), operator.regulatoryNote].filter(Boolean).join(' ')}
        </Text>
      )}
      <LegalLinks />
    </Screen>
  );
}
