import type { Customer } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/avatar.component';
import { Badge } from '@/components/shared/badge.component';
import { ListRow } from '@/components/shared/list-row.component';

export const nameCustomer = ({ legalName, handle }: Customer) => legalName ?? `@${handle}`;

/** The one thing about an account that a reviewer most needs to know, if there is any. */
export function chooseMark({ restricted, closed, kycStatus, role }: Customer) {
  if (closed) return 'closed';
  if (restricted) return 'restricted';
  if (role === 'reviewer') return 'reviewer';
  return kycStatus === 'passed' ? undefined : 'unverified';
}

export function CustomerRow({ customer }: { customer: Customer }) {
  const { t } = useTranslation('customers');
  const { navigate } = useNavigation();
  const { id, handle, email } = customer;
  const mark = chooseMark(customer);
  return (
    <ListRow
      leading={<Avatar name={customer.legalName ?? handle} />}
      title={nameCustomer(customer)}
      subtitle={`@${handle}\n${email}`}
      trailing={
        mark && (
          <Badge tone={mark === 'restricted' ? 'negative' : 'muted'} label={t(`marks.${mark}`)} />
        )
      }
      onPress={() => navigate('ReviewCustomer', { id })}
    />
  );
}
