import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { Awaiting, Staleness, type Readable } from './query-state.component';
import { SkeletonRows } from './skeleton.component';

interface Pages<T> extends Readable<{ items: T[] }> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(options: { cancelRefetch: boolean }): Promise<unknown>;
}

interface Props<T> {
  /** From `useApiPages`. */
  query: Pages<T>;
  keyExtractor: (item: T) => string;
  /** Declare it outside the screen, or each render of the screen draws every row again. */
  renderItem: (item: T, index: number, items: T[]) => ReactElement;
  empty: ReactNode;
  /** When it changes, the list starts again at its top. */
  listKey?: string;
  /** Scrolls away with the list. */
  header?: ReactNode;
  footer?: ReactNode;
}

const NO_ITEMS: never[] = [];
/** How far beyond the screen rows are drawn: a phone's default, and half of the web's. */
const DRAWN_AHEAD = 250;
const GUTTERS = { paddingHorizontal: 20, paddingBottom: 24 };
// New entries belong at the top, in view.
const STAY_AT_THE_TOP = { disabled: true };

/** A list that loads as it scrolls, with every state. It goes in a `<Screen scroll={false}>`. */
export function PagedList<T>({
  query,
  keyExtractor,
  renderItem,
  empty,
  listKey,
  header,
  footer,
}: Props<T>) {
  const pull = usePullToRefresh(query.refetch);
  const items = query.data?.items ?? NO_ITEMS;
  const renderRow = useCallback<ListRenderItem<T>>(
    ({ item, index }) => renderItem(item, index, items),
    [renderItem, items],
  );
  // The rows in view are painted before any beyond them are built.
  const [drawDistance, setDrawDistance] = useState(0);
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);
  return (
    <View className="-mx-5 flex-1">
      <FlashList
        {...pull}
        ref={list}
        data={items}
        keyExtractor={keyExtractor}
        renderItem={renderRow}
        contentContainerStyle={GUTTERS}
        maintainVisibleContentPosition={STAY_AT_THE_TOP}
        keyboardShouldPersistTaps="handled"
        drawDistance={drawDistance}
        onLoad={() => startTransition(() => setDrawDistance(DRAWN_AHEAD))}
        onEndReachedThreshold={1}
        onEndReached={() => {
          if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
        }}
        ListHeaderComponent={
          <View>
            {!query.isFetchNextPageError && <Staleness query={query} />}
            {header}
          </View>
        }
        ListEmptyComponent={<View>{query.data ? empty : <Awaiting query={query} />}</View>}
        ListFooterComponent={
          <View>
            {query.hasNextPage ? (
              <Awaiting
                query={{ ...query, refetch: () => query.fetchNextPage({ cancelRefetch: false }) }}
                skeleton={<SkeletonRows count={1} />}
              />
            ) : (
              query.data && footer
            )}
          </View>
        }
      />
    </View>
  );
}
