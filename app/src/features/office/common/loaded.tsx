import type { ReactElement, ReactNode } from 'react';
import { ActionButton } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { ErrorState, WaitingState } from '../../../components/states';
import { useFirstScreenful } from './use-first-screenful';
import type { Live, LiveList } from './use-live';

interface LoadedProps<Data> {
  source: Live<Data>;
  children: (data: Data) => ReactNode;
}

/** Its children once there is something to show, and until then the wait or the failure. */
export function Loaded<Data>({ source, children }: LoadedProps<Data>): ReactNode {
  const { data, failure, refresh } = source;
  if (data !== undefined) return children(data);
  return failure ? <ErrorState message={failure.message} onRetry={refresh} /> : <WaitingState />;
}

interface LoadedItemsProps<Item> {
  source: LiveList<Item>;
  empty: string;
  children: (item: Item) => ReactElement;
}

/** A paged list inside a card or a dialog. */
export function LoadedItems<Item>(props: LoadedItemsProps<Item>): ReactElement {
  const { source, empty, children } = props;
  return (
    <Loaded source={source}>
      {(items) => (
        <>
          {items.length === 0 ? (
            <QuietText>{empty}</QuietText>
          ) : (
            <Items items={items} draw={children} />
          )}
          <ShowMore source={source} />
        </>
      )}
    </Loaded>
  );
}

const ITEMS_IN_VIEW = 12;

function Items<Item>(props: { items: Item[]; draw: (item: Item) => ReactElement }): ReactElement[] {
  return useFirstScreenful(props.items, ITEMS_IN_VIEW).map(props.draw);
}

export function ShowMore({ source }: { source: LiveList<unknown> }): ReactElement | undefined {
  const { loadMore } = source;
  return loadMore && <ActionButton label="Show more" look="plain" onPress={loadMore} />;
}
