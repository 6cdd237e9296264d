import { useNavigation } from '@react-navigation/native';
import { Avatar } from '@/components/shared/avatar.component';
import { ListRow } from '@/components/shared/list-row.component';

/** Opens a Florin user's page. */
export function PersonRow({ name, handle }: { name: string; handle: string }) {
  const { navigate } = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`@${handle}`}
      onPress={() => navigate('Person', { handle }, { pop: true })}
    />
  );
}
