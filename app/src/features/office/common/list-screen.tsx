import type { ReactElement, ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { MainButton } from '../../../components/buttons';
import type { IconName } from '../../../components/icon';
import { SearchField, type Search } from '../../../components/search-field';
import { EmptyState } from '../../../components/states';
import { pageWidth, space, touch, useFitsTable } from '../../../components/theme';
import { Loaded, ShowMore } from './loaded';
import { OfficeScreen } from './office-screen';
import type { LiveList } from './use-live';

interface Props<Item> {
  title: string;
  source: LiveList<Item>;
  search?: { search: Search; placeholder: string };
  filters?: ReactNode;
  empty: { icon: IconName; message: string };
  add: { label: string; onPress: () => void };
  row: (item: Item, previous: Item | undefined) => ReactElement;
}

/** A tab that is one long list, with its search, its filters and its "+" button. */
export function ListScreen<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { title, source, search, filters, empty, add, row } = props;
  const wide = useFitsTable();
  const items = source.data ?? [];
  return (
    <OfficeScreen title={title} source={source}>
      {(scroll) => (
        <>
          {search && (
            <View style={[styles.column, styles.tools, wide && styles.toolsInLine]}>
              <View style={[styles.search, wide && styles.searchInLine]}>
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
            contentContainerStyle={[scroll.contentContainerStyle, styles.list]}
            data={items}
            renderItem={({ item, index }) => (
              <View style={styles.item}>{row(item, items[index - 1])}</View>
            )}
            onEndReached={source.loadMore}
            ListEmptyComponent={<Loaded source={source}>{() => <EmptyState {...empty} />}</Loaded>}
            ListFooterComponent={<ShowMore source={source} />}
          />
          <View style={styles.column}>
            <MainButton {...add} icon="plus" style={styles.add} />
          </View>
        </>
      )}
    </OfficeScreen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: pageWidth.wide, alignSelf: 'center' },
  tools: { gap: space.s, paddingVertical: space.s },
  toolsInLine: { flexDirection: 'row', gap: 0 },
  search: { paddingHorizontal: space.l },
  searchInLine: { flex: 1, minWidth: 300, paddingRight: 0 },
  filterStrip: { flexGrow: 0 },
  filters: { gap: space.s, paddingHorizontal: space.l },
  list: { paddingBottom: touch.main + space.xl },
  item: { gap: space.s, paddingBottom: space.s },
  add: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
