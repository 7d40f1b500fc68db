import { containerStateLabels, containerStateSchema, type ContainerType } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Fact } from '../../../components/card';
import { space, useAppTheme } from '../../../components/theme';
import { useContainerCounts } from './containers-api';

const ALWAYS_SHOWN = ['in_yard', 'at_customer'];

interface Props {
  types: ContainerType[];
  chosenId: string | undefined;
  onChoose: (typeId: string | undefined) => void;
}

/** How many of each type are in each state. A tap narrows the list to that type, or widens it. */
export function StockSummary({ types, chosenId, onChoose }: Props): ReactElement {
  const { colors } = useAppTheme();
  const counts = useContainerCounts();
  const owned = types.filter(({ id }) => !counts || counts.some(({ type_id }) => type_id === id));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {owned.map(({ id, name }) => (
        <Card
          key={id}
          title={name}
          style={[styles.type, id === chosenId && { borderColor: colors.primary }]}
          onPress={() => onChoose(id === chosenId ? undefined : id)}
        >
          {containerStateSchema.options.map((state) => {
            const count = counts?.find(
              (each) => each.type_id === id && each.state === state,
            )?.count;
            const none = counts ? 0 : '…';
            return (
              <Fact key={state} label={containerStateLabels[state]}>
                {count ?? (ALWAYS_SHOWN.includes(state) ? none : null)}
              </Fact>
            );
          })}
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: space.s },
  type: { flexGrow: 1, minWidth: 150, maxWidth: 280 },
});
