import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/api/refusal';
import { useOnline } from '@/hooks/useOnline';
import { showWhen } from '@/locales/dates';
import { Callout } from './callout.component';
import { EmptyState } from './empty-state.component';
import { SkeletonRows } from './skeleton.component';

export interface Readable<T> {
  data: T | undefined;
  error: Refusal | null;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Says how old the data is, while it cannot be refreshed. */
export function Staleness({ query }: { query: Readable<unknown> }) {
  const { t } = useTranslation();
  const online = useOnline();
  // `dataUpdatedAt` is read last, because reading it makes every refetch redraw the screen.
  if (query.data === undefined || (online && !query.error) || !query.dataUpdatedAt) return null;
  return (
    <Callout
      tone="warning"
      className="mb-4 mt-2"
      icon={online ? undefined : WifiOff}
      title={online ? t('failed.refresh') : t('offline.title')}
      message={t('lastUpdated', { when: showWhen(query.dataUpdatedAt) })}
      action={
        online
          ? { label: t('tryAgain'), busy: query.isFetching, onPress: () => void query.refetch() }
          : undefined
      }
    />
  );
}

/** Says why a form's button is off, while there is no connection. */
export function OfflineCallout() {
  const { t } = useTranslation();
  return !useOnline() && <Callout tone="warning" icon={WifiOff} message={t('offline.form')} />;
}

/** Shown until there is data: offline, an error, or grey bars. */
export function Awaiting({ query, skeleton }: { query: Readable<unknown>; skeleton?: ReactNode }) {
  const { t } = useTranslation();
  if (!useOnline())
    return <EmptyState icon={WifiOff} title={t('offline.title')} message={t('offline.empty')} />;
  if (!query.error) return skeleton ?? <SkeletonRows />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('failed.title')}
      message={query.error.message}
      action={{ label: t('tryAgain'), busy: query.isFetching, onPress: () => void query.refetch() }}
    />
  );
}

interface Props<T> {
  query: Readable<T>;
  skeleton?: ReactNode;
  /** Leaves out "last updated", for a part of a screen that says it elsewhere. */
  quiet?: boolean;
  children: (data: T) => ReactNode;
}

export function QueryState<T>({ query, skeleton, quiet, children }: Props<T>) {
  if (query.data === undefined) return <Awaiting query={query} skeleton={skeleton} />;
  return (
    <>
      {!quiet && <Staleness query={query} />}
      {children(query.data)}
    </>
  );
}
