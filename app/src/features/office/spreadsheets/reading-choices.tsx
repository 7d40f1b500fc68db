import {
  dateOrderLabels,
  encodingLabels,
  IMPORT_FIELDS,
  importFieldLabels,
  importLimits,
  type ImportColumn,
  type ImportField,
  type ImportKind,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuietText } from '../../../components/card';
import { ChoiceRow, PickerField } from '../../../components/choices';
import { Dialog } from '../../../components/dialog';
import { Pair, SectionTitle } from '../../../components/layout';
import { space } from '../../../components/theme';
import type { Import } from './use-import';

const HEADING_ROWS: Options<number> = Array.from(
  { length: importLimits.headingRow + 1 },
  (_, row) => [row, row ? `In row ${row}` : 'None: every row is a record'],
);

/** What the file leaves open. An answer stays in view, so that it can be changed. */
export function ReadingQuestions({ run }: { run: Import }): ReactElement {
  const { choices, failure, result, choose } = run;
  return (
    <>
      {!!(choices.encoding ?? failure?.fields?.encoding) && (
        <OneOf
          label="Encoding"
          options={Object.entries(encodingLabels) as Options<keyof typeof encodingLabels>}
          value={choices.encoding}
          onPick={(encoding) => choose({ encoding, columns: undefined })}
        />
      )}
      {!!(choices.date_order ?? failure?.fields?.date_order) && (
        <OneOf
          label="Dates"
          options={Object.entries(dateOrderLabels) as Options<keyof typeof dateOrderLabels>}
          value={choices.date_order}
          onPick={(date_order) => choose({ date_order })}
        />
      )}
      {result && result.sheets.length > 1 && (
        <OneOf
          label="Sheet"
          options={result.sheets.map((name) => [name, name])}
          value={result.sheet ?? undefined}
          onPick={(sheet) => choose({ sheet, heading_row: undefined, columns: undefined })}
        />
      )}
      {!!failure?.fields?.heading_row && <HeadingRow run={run} />}
    </>
  );
}

function HeadingRow({ run }: { run: Import }): ReactElement {
  return (
    <OneOf
      label="Headings"
      options={HEADING_ROWS}
      value={run.choices.heading_row ?? run.result?.heading_row}
      onPick={(heading_row) => run.choose({ heading_row, columns: undefined })}
    />
  );
}

interface ColumnChoicesProps {
  kind: ImportKind;
  columns: ImportColumn[];
  run: Import;
}

export function ColumnChoices({ kind, columns, run }: ColumnChoicesProps): ReactElement {
  const fields = run.choices.columns ?? columns.map(({ field }) => field);
  const options: Options<ImportField | null> = [
    [null, 'Not imported'],
    ...IMPORT_FIELDS[kind].map((field) => [field, importFieldLabels[field]] as const),
  ];
  const take = (column: number, field: ImportField | null): Promise<void> =>
    run.choose({ columns: fields.map((old, index) => (index === column ? field : old)) });
  return (
    <>
      <SectionTitle>Columns</SectionTitle>
      <HeadingRow run={run} />
      {columns.map(({ heading, example }, column) => (
        <Pair
          key={column}
          left={
            <OneOf
              label={heading}
              options={options}
              value={fields[column]}
              onPick={(field) => take(column, field)}
            />
          }
          right={
            <View style={styles.example}>
              <QuietText>{example}</QuietText>
            </View>
          }
        />
      ))}
    </>
  );
}

type Options<Value> = (readonly [value: Value, label: string])[];

interface OneOfProps<Value> {
  label: string;
  options: Options<Value>;
  value: Value | undefined;
  onPick: (value: Value) => unknown;
}

function OneOf<Value>({ label, options, value, onPick }: OneOfProps<Value>): ReactElement {
  return (
    <PickerField label={label} shown={options.find(([option]) => option === value)?.[1]}>
      {(close) => (
        <Dialog title={label} onClose={close}>
          {options.map(([option, text]) => (
            <ChoiceRow
              key={text}
              label={text}
              selected={option === value}
              onPress={() => {
                close();
                onPick(option);
              }}
            />
          ))}
        </Dialog>
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  // Level with the field, below its label.
  example: { paddingTop: space.xl + space.m },
});
