import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ViewToken } from 'react-native';
import { ActionButton, MainButton } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import type { IconName } from '../../../components/icon';
import { SearchField, type Search } from '../../../components/search-field';
import { EmptyState } from '../../../components/states';
import { pageWidth, space, touch, useFitsTable, useIsWide } from '../../../components/theme';
import { Loaded, ShowMore } from './loaded';
import { OfficeScreen } from './office-screen';
import type { LiveList } from './use-live';

interface Props<Item> {
  title: string;
  /** What one row is, for the list to say how many it holds. */
  noun?: string;
  source: LiveList<Item>;
  search?: { search: Search; placeholder: string };
  filters?: ReactNode;
  /** Beside the count. */
  actions?: ReactNode;
  /** Above the rows, and scrolls with them. */
  summary?: ReactNode;
  empty: { icon: IconName; message: string; children?: ReactNode };
  add: { label: string; onPress: () => void };
  row: (item: Item, previous: Item | undefined) => ReactElement;
}

/** A tab that is one long list, with its search, its filters and its "+" button. */
export function ListScreen<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { title, noun, source, search, filters, actions, summary, empty, add, row } = props;
  const { data: items = [], setView, filterKey } = source;
  const fitsTable = useFitsTable();
  const wide = useIsWide();

  const list = useRef<FlatList<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);
  const reportView = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const [first, last] = [viewableItems[0]?.index ?? 0, viewableItems.at(-1)?.index ?? 0];
      if (viewableItems.length > 0) setView?.({ first, last });
    },
    [setView],
  );

  const heading = items.length > 0 && (
    <View style={styles.item}>
      {summary}
      {!!noun && (
        <View style={styles.count}>
          <QuietText>{describeTotal(source, noun)}</QuietText>
          {actions}
        </View>
      )}
    </View>
  );

  return (
    <OfficeScreen
      title={title}
      source={source}
      actions={wide && <ActionButton {...add} icon="plus" look="accent" />}
    >
      {(scroll) => (
        <>
          {search && (
            <View style={[styles.column, styles.tools, fitsTable && styles.toolsInLine]}>
              <View style={[styles.search, fitsTable && styles.searchInLine]}>
                <SearchField {...search} />
              </View>
              <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.filterStrip}
                contentContainerStyle={styles.filters}
              >
                {filters}
              </ScrollView>
            </View>
          )}
          <FlatList
            {...scroll}
            ref={list}
            contentContainerStyle={[scroll.contentContainerStyle, !wide && styles.clearOfAdd]}
            data={items}
            renderItem={({ item, index }) => (
              <View style={styles.item}>{row(item, items[index - 1])}</View>
            )}
            onEndReached={source.loadMore}
            onViewableItemsChanged={reportView}
            ListHeaderComponent={heading || null}
            ListEmptyComponent={<Loaded source={source}>{() => <EmptyState {...empty} />}</Loaded>}
            ListFooterComponent={<ShowMore source={source} />}
          />
          {!wide && <MainButton {...add} icon="plus" style={styles.add} />}
        </>
      )}
    </OfficeScreen>
  );
}

/** "60 orders", or "More than 1,000 orders" where the server did not count to the end. */
function describeTotal({ data = [], total, loadMore }: LiveList<unknown>, noun: string): string {
  const count = loadMore ? Math.max(total?.count ?? 0, data.length) : data.length;
  const counted = `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
  return !loadMore || total?.is_exact ? counted : `More than ${counted}`;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: pageWidth.wide, alignSelf: 'center' },
  tools: { gap: space.s, paddingVertical: space.s },
  toolsInLine: { flexDirection: 'row', gap: 0 },
  search: { paddingHorizontal: space.l },
  searchInLine: { flex: 1, minWidth: 300, paddingRight: 0 },
  filterStrip: { flexGrow: 0 },
  filters: { gap: space.s, paddingHorizontal: space.l },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  clearOfAdd: { paddingBottom: touch.main + space.xl },
  item: { gap: space.s, paddingBottom: space.s },
  add: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
