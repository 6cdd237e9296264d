import type { MoneyRequest } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { FactRow } from '@/components/shared/fact-row.component';
import { ListRow } from '@/components/shared/list-row.component';
import { showDateTime } from '@/locales/dates';
import { PersonRow } from './person-row.component';
import { RequestBadge, findOtherPerson } from './request-row.component';

export function RequestFacts({ request }: { request: MoneyRequest }) {
  const { t } = useTranslation('requests');
  const { navigate } = useNavigation();
  const { remindedAt, closedAt, splitId } = request;
  const person = findOtherPerson(request);
  return (
    <>
      <FactRow label={t('one.status')} value={<RequestBadge request={request} />} />
      <FactRow label={t('one.asked')} value={showDateTime(request.createdAt)} />
      {!!remindedAt && <FactRow label={t('one.reminded')} value={showDateTime(remindedAt)} />}
      {!!closedAt && <FactRow label={t('one.closed')} value={showDateTime(closedAt)} />}
      {!!person?.handle && <PersonRow name={person.name} handle={person.handle} />}
      {!!splitId && (
        <ListRow
          icon={Split}
          title={t('one.seeSplit')}
          onPress={() => navigate('Split', { id: splitId }, { pop: true })}
        />
      )}
    </>
  );
}
