import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/shared/callout.component';
import type { Readable } from '@/components/shared/query-state.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { useOnline } from '@/hooks/useOnline';

interface Props<T> {
  preview: Readable<T>;
  /** Fields whose errors appear beside the input, and so are not repeated here. */
  fields: string[];
  children: (data: T) => ReactNode;
}

export const findFieldRefusal = ({ error }: Readable<unknown>, field: string) =>
  error?.problem?.field === field ? error.message : undefined;

/** Shows a completed form's preview, or its loading or error state. */
export function PreviewState<T>({ preview, fields, children }: Props<T>) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error } = preview;
  if (data) return children(data);
  if (!online || fields.some(field => findFieldRefusal(preview, field))) return null;
  if (!error) return <SkeletonRows count={2} />;
  const retry = { label: t('tryAgain'), onPress: () => void preview.refetch() };
  return (
    <Callout tone="error" message={error.message} action={error.isFinal ? undefined : retry} />
  );
}
