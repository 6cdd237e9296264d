import { notificationsApi, type Notification } from '@florin/contract';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { RailItem } from '@/components/shared/timeline.component';
import { showWhen } from '@/locales/dates';
import { openSubject } from '@/navigation/open-subject';

function Message({ item, isNew }: { item: Notification; isNew: boolean }) {
  const { t } = useTranslation('home');
  const content = (
    <View className="gap-0.5 py-3">
      <Text variant="strong">{item.title}</Text>
      <Text variant="small">{item.body}</Text>
      <View className="flex-row gap-2">
        {isNew && (
          <Text variant="captionStrong" tone="link">
            {t('inbox.unread')}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {showWhen(item.createdAt)}
        </Text>
      </View>
    </View>
  );
  if (!item.subject) return content;
  return (
    <Pressable role="button" onPress={() => openSubject(item)} className="active:opacity-60">
      {content}
    </Pressable>
  );
}

export function InboxScreen() {
  const { t } = useTranslation('home');
  const inbox = useApiPages(notificationsApi.list);
  // A failure needs no message: the notifications just stay unread.
  const { mutate: markRead } = useApiMutation(notificationsApi.markRead, {
    onError: 'inline',
  });

  // What was unread during this visit stays marked as new until the user leaves.
  const [fresh] = useState(() => new Set<string>());
  const items = inbox.data?.items;
  useEffect(() => {
    const unread = items?.filter(item => !item.read) ?? [];
    if (!inbox.isFetchedAfterMount || !unread[0] || fresh.has(unread[0].id)) return;
    for (const { id } of unread) fresh.add(id);
    markRead({ body: { upTo: unread[0].id } });
  }, [items, inbox.isFetchedAfterMount, fresh, markRead]);

  return (
    <Screen title={t('inbox.title')} scroll={false}>
      <PagedList
        query={inbox}
        keyExtractor={item => item.id}
        empty={<EmptyState icon={Bell} title={t('inbox.emptyTitle')} message={t('inbox.empty')} />}
        renderItem={(item, index, all) => {
          const isNew = !item.read || fresh.has(item.id);
          return (
            <RailItem
              state={isNew ? 'done' : 'upcoming'}
              first={index === 0}
              last={index === all.length - 1}
            >
              <Message item={item} isNew={isNew} />
            </RailItem>
          );
        }}
      />
    </Screen>
  );
}
