import { useTranslation } from 'react-i18next';
import { shareText } from '@/platform/files';
import { notify } from '@/state/notice.state';
import { useTask } from './useTask';

/** Opens the share sheet. A browser copies the link instead, and says so with the link's name. */
export function useShareLink(what: string) {
  const { t } = useTranslation();
  return useTask(async (link: string) => {
    if ((await shareText(link)) === 'copied') notify(t('copied', { what }));
  }).mutate;
}
