import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/buttons';
import { FilterChip } from '../../../components/chips';
import { ChoiceRow } from '../../../components/choices';
import { Dialog } from '../../../components/dialog';
import { LoadedItems } from './loaded';
import type { LiveList } from './use-live';

interface RecordPickerProps<Item> {
  title: string;
  source: LiveList<Item>;
  empty: string;
  selectedId?: string | null;
  describe: (item: Item) => { label: string; detail?: string | null };
  onPick: (item: Item) => void;
  onClose: () => void;
  pinned?: ReactNode;
  /** Beside "Close". */
  actions?: ReactNode;
}

export function RecordPicker<Item extends { id: string }>(
  props: RecordPickerProps<Item>,
): ReactElement {
  const { title, source, empty, selectedId, describe, onPick, onClose, pinned, actions } = props;
  return (
    <Dialog
      title={title}
      pinned={pinned}
      onClose={onClose}
      actions={
        <>
          <ActionButton label="Close" onPress={onClose} />
          {actions}
        </>
      }
    >
      <View>
        <LoadedItems source={source} empty={empty}>
          {(item) => (
            <ChoiceRow
              key={item.id}
              {...describe(item)}
              selected={item.id === selectedId}
              onPress={() => onPick(item)}
            />
          )}
        </LoadedItems>
      </View>
    </Dialog>
  );
}

export interface FilterProps<Value> {
  label: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Filters by one of a fixed set of values. */
export function LabelFilter<Value extends string>(
  props: FilterProps<Value> & { labels: Record<Value, string> },
): ReactElement {
  const { label, labels, value, onChange } = props;
  return (
    <FilterChip label={label} shown={value && labels[value]} onClear={() => onChange(undefined)}>
      {(close) => (
        <Dialog title={label} onClose={close}>
          <View>
            {(Object.keys(labels) as Value[]).map((choice) => (
              <ChoiceRow
                key={choice}
                label={labels[choice]}
                onPress={() => {
                  onChange(choice);
                  close();
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </FilterChip>
  );
}

/** Filters by the id of one of the company's records. */
export function RecordFilter<Item extends { id: string; name: string }>(
  props: FilterProps<string> & { source: LiveList<Item> },
): ReactElement {
  const { label, source, value, onChange } = props;
  const shown = value && (source.data?.find(({ id }) => id === value)?.name ?? label);
  return (
    <FilterChip label={label} shown={shown} onClear={() => onChange(undefined)}>
      {(close) => <FilterPicker {...props} onClose={close} />}
    </FilterChip>
  );
}

export function FilterPicker<Item extends { id: string; name: string }>(
  props: Omit<FilterProps<string>, 'value'> & { source: LiveList<Item>; onClose: () => void },
): ReactElement {
  const { label, source, onChange, onClose } = props;
  return (
    <RecordPicker
      title={label}
      source={source}
      empty="There are none yet."
      describe={({ name }) => ({ label: name })}
      onPick={({ id }) => {
        onChange(id);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
