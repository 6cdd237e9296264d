import { useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { Screen } from '@/components/shared/screen.component';
import { useSignOut } from '@/hooks/access/useSignOut';
import { forgetCache, setLocked, useSession } from '@/state/session.state';

function ErrorMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('crashed.title')}
      message={t('crashed.message')}
      action={{ label: t('tryAgain'), variant: 'primary', onPress: onRetry }}
    />
  );
}

function BrokenScreen({ resetErrorBoundary }: FallbackProps) {
  const client = useQueryClient();
  function retry() {
    // A cached reply may have caused the error, so those that are no longer in use are dropped.
    client.removeQueries({ type: 'inactive' });
    resetErrorBoundary();
  }
  return (
    <Screen>
      <ErrorMessage onRetry={retry} />
    </Screen>
  );
}

function BrokenApp({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('access');
  const signedIn = useSession(state => state.session !== null);
  const signOut = useSignOut();
  async function restart() {
    // The auto-lock has not been running since the error, so lock to be safe.
    setLocked(true);
    await forgetCache();
    resetErrorBoundary();
  }
  return (
    <ScrollView contentContainerClassName="grow justify-center px-5">
      <ErrorMessage onRetry={() => void restart()} />
      {signedIn && <Button variant="link" label={t('signOut.label')} onPress={signOut} />}
    </ScrollView>
  );
}

/** Keeps a render error to one screen, so that the tabs and Back still work. */
export const ScreenBoundary = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
);

/** Catches a render error outside any screen. */
export const AppBoundary = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={BrokenApp}>{children}</ErrorBoundary>
);
