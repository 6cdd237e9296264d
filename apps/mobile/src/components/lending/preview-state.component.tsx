import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';
import type { Readable } from '@/components/shared/query-state.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { useOnline } from '@/hooks/useOnline';

interface Props<T> {
  preview: Readable<T>;
  /** Fields that show their own refusals. */
  fields: string[];
  children: (data: T) => ReactNode;
}

export const refusalOf = ({ error }: Readable<unknown>, field: string) =>
  error?.problem?.field === field ? error.message : undefined;

/** The figures under a complete form, or why there are none. */
export function PreviewState<T>({ preview, fields, children }: Props<T>) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error } = preview;
  if (data) return children(data);
  if (!online || fields.some(field => refusalOf(preview, field))) return null;
  if (!error) return <SkeletonRows count={2} />;
  const retry = { label: t('tryAgain'), onPress: () => void preview.refetch() };
  return (
    <Callout tone="error" message={error.message} action={error.isFinal ? undefined : retry} />
  );
}
