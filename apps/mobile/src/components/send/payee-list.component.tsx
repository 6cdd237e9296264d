import { describeRecipient } from '@florin/banking';
import type { Payee } from '@florin/contract';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Section } from '@/components/shared/section.component';
import { toPrefill, usePayees } from '@/hooks/send/usePayees';
import type { Prefill } from '@/navigation/params/send';
import { SavePayeeButton } from './save-payee-button.component';

const normaliseForSearch = (text: string) => text.toLowerCase().replace(/[\s-]/g, '');

/** Saved and recent payees, narrowed to what has been typed. */
export function PayeeList({
  search,
  onPick,
}: {
  search: string;
  onPick: (payee: Prefill) => void;
}) {
  const { t } = useTranslation('send');
  const payees = usePayees();

  const row = ({ to, name, ...history }: Payee) => (
    <View key={describeRecipient(to)} className="flex-row">
      <View className="flex-1">
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={describeRecipient(to)}
          trailing={<View />}
          onPress={() => onPick(toPrefill({ to, name, ...history }))}
        />
      </View>
      <View className="justify-center border-b border-rule">
        <SavePayeeButton to={to} name={name} />
      </View>
    </View>
  );
  const section = (title: string, members: Payee[]) =>
    members.length > 0 && <Section title={title}>{members.map(row)}</Section>;

  return (
    <QueryState query={payees} quiet>
      {({ items }) => {
        if (items.length === 0 && !search) {
          return (
            <EmptyState
              icon={UsersRound}
              title={t('payees.emptyTitle')}
              message={t('payees.empty')}
            />
          );
        }
        const shown = items.filter(({ name, to }) =>
          normaliseForSearch(name + describeRecipient(to)).includes(normaliseForSearch(search)),
        );
        return (
          <>
            {section(
              t('payees.saved'),
              shown.filter(payee => payee.savedId),
            )}
            {section(
              t('payees.recent'),
              shown.filter(payee => !payee.savedId),
            )}
          </>
        );
      }}
    </QueryState>
  );
}
