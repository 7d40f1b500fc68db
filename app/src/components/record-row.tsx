import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { joinParts } from '../utils/format';
import { ButtonRow } from './buttons';
import { Card, QuietText } from './card';
import { Icon, type IconName } from './icon';
import { space, useFitsTable } from './theme';

export interface Cell {
  icon: IconName;
  /** Without text the cell only keeps its place in the table. */
  text: string | null;
  detail?: string | null;
}

interface Props {
  title: string;
  subtitle?: string | null;
  cells: Cell[];
  status?: ReactNode;
  /** Further pills. */
  flags?: ReactElement[];
  /** A button of its own. Rows without one pass `false`, which keeps the columns in line. */
  action?: ReactNode;
  onPress?: () => void;
}

/** One record of a list: a row of a table on a tablet, and a card on a phone. */
export function RecordRow({
  title,
  subtitle,
  cells,
  status,
  flags = [],
  action,
  onPress,
}: Props): ReactElement {
  if (!useFitsTable()) {
    return (
      <Card title={title} subtitle={subtitle} corner={status} actions={action} onPress={onPress}>
        {cells.map(
          ({ icon, text, detail }) =>
            !!text && <IconLine key={icon} icon={icon} text={joinParts(text, detail)} />,
        )}
        {flags.length > 0 && <ButtonRow>{flags}</ButtonRow>}
      </Card>
    );
  }
  return (
    <View style={styles.withAction}>
      <Card onPress={onPress}>
        <View style={[styles.row, action !== undefined && styles.besideAction]}>
          <View style={styles.titles}>
            <Text variant="titleMedium" numberOfLines={1}>
              {title}
            </Text>
            {!!subtitle && <QuietText lines={1}>{subtitle}</QuietText>}
          </View>
          {cells.map((cell) => (
            <View key={cell.icon} style={styles.cell}>
              {!!cell.text && <IconLine {...cell} />}
            </View>
          ))}
          <View style={styles.pills}>
            {status}
            {flags}
          </View>
        </View>
      </Card>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function IconLine({ icon, text, detail }: Cell): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {text}
        </Text>
        {!!detail && <QuietText lines={1}>{detail}</QuietText>}
      </View>
    </View>
  );
}

const ACTION_WIDTH = 96;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.l, marginVertical: -space.xs },
  titles: { flex: 5 },
  cell: { flex: 3 },
  line: { flexDirection: 'row', gap: space.s },
  words: { flex: 1 },
  pills: { width: 170, gap: space.xs },
  // One button may not lie inside another, so the action is laid over the room that the row leaves.
  withAction: { justifyContent: 'center' },
  besideAction: { paddingRight: ACTION_WIDTH },
  action: { position: 'absolute', right: space.l },
});
