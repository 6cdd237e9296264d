import { kycApi } from '@florin/contract';
import { useEffect, useState } from 'react';
import { useApi } from '@/api/useApi';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import type { ScreenProps } from '@/navigation/routes';
import { IdentityFormScreen } from '../identity/identity-form.screen';

export function ChangeDetailsScreen({ navigation }: ScreenProps<'ChangeDetails'>) {
  const query = useApi(kycApi.details);
  // The form blocks navigation while it has changes, so unmount it before leaving the screen.
  const [closed, setClosed] = useState(false);
  useEffect(() => {
    if (closed) navigation.popTo('YourDetails');
  }, [closed, navigation]);

  if (!query.data || closed) {
    return (
      <Screen>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const { change, verified } = query.data;
  return (
    <IdentityFormScreen
      purpose="details"
      earlier={change?.answers ?? verified}
      onClose={() => setClosed(true)}
    />
  );
}
