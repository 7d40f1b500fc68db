import type { ImportKind, ImportProgress, ImportResult } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';
import { Banner } from '../../../components/banner';
import { ActionButton } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { Dialog } from '../../../components/dialog';
import { WaitingState } from '../../../components/states';
import { useWrite } from '../../../components/use-write';
import { countOf } from '../../../utils/format';
import { ColumnChoices, ReadingQuestions } from './reading-choices';
import { ImportSummary } from './import-summary';
import { useImport } from './use-import';

const WHAT_TO_PICK: Record<ImportKind, string> = {
  customers:
    'Choose an xlsx or CSV file with a row for each site, under headings such as Customer, Phone, E-mail, Address and Access notes.',
  containers:
    'Choose an xlsx or CSV file with a row for each container, under headings such as Number, Type, State, Customer, Address and On site since. Import the customers first.',
};

const QUESTIONS = ['encoding', 'date_order', 'heading_row'];

interface Props extends ImportProgress {
  kind: ImportKind;
  onClose: () => void;
}

export function ImportDialog({ kind, unfinished, onClose }: Props): ReactElement {
  const run = useImport(kind);
  const picking = useWrite();
  const { step, file, result, failure } = run;
  const pickFile = (): Promise<void> => picking.run(run.pickFile);
  const isAsked = QUESTIONS.some((name) => failure?.fields?.[name]);
  const canStore = !!result && (result.created + result.updated > 0 || !!unfinished || !!failure);

  if (step === 'storing') {
    return (
      <Dialog title={`Importing ${kind}`} onClose={() => undefined} actions={<></>}>
        <StoredSoFar unfinished={unfinished?.cut_short ? null : unfinished} />
      </Dialog>
    );
  }
  if (step === 'done' && result) {
    return (
      <Dialog title="Import finished" onClose={onClose}>
        <ImportSummary kind={kind} result={result} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={`Import ${kind}`}
      pinned={file && <QuietText>{file.name}</QuietText>}
      onClose={onClose}
      actions={
        <>
          <ActionButton label="Cancel" onPress={onClose} />
          <ActionButton
            label={file ? 'Other file' : 'Choose file'}
            look={file ? 'outlined' : 'accent'}
            onPress={pickFile}
          />
          {canStore && (
            <ActionButton
              label={confirmLabel(result)}
              look="accent"
              busy={step === 'checking'}
              onPress={run.confirm}
            />
          )}
        </>
      }
    >
      {picking.complaint}
      {!file && unfinished && <Unfinished unfinished={unfinished} />}
      {!file && (
        <Text variant="bodyLarge">
          {WHAT_TO_PICK[kind]} You see what would change before anything is stored.
        </Text>
      )}
      {failure && (
        <Banner tone={isAsked ? 'warning' : 'danger'} message={failure.message}>
          {!failure.code && !result && (
            <ActionButton label="Try again" icon="refresh" onPress={() => run.choose({})} />
          )}
        </Banner>
      )}
      <ReadingQuestions run={run} />
      {step === 'checking' && !result && <WaitingState />}
      {result && <ImportSummary kind={kind} result={result} />}
      {result && <ColumnChoices kind={kind} columns={result.columns} run={run} />}
    </Dialog>
  );
}

function confirmLabel({ errors }: ImportResult): string {
  const badRows = new Set(errors.map(({ row }) => row)).size;
  return badRows > 0 ? `Import without ${countOf(badRows, 'row')}` : 'Import';
}

type UnfinishedImport = NonNullable<ImportProgress['unfinished']>;

const rowsStored = ({ stored_rows, total_rows }: UnfinishedImport): string =>
  `${stored_rows.toLocaleString('en')} of ${total_rows.toLocaleString('en')} rows`;

function Unfinished({ unfinished }: { unfinished: UnfinishedImport }): ReactElement {
  const { file_name, cut_short } = unfinished;
  const message = cut_short
    ? `The import of ${file_name} was cut short after ${rowsStored(unfinished)}. Import it again to finish it: nothing is doubled.`
    : `${file_name} is being imported: ${rowsStored(unfinished)} so far.`;
  return <Banner tone={cut_short ? 'warning' : 'info'} message={message} />;
}

function StoredSoFar({ unfinished }: ImportProgress): ReactElement {
  return (
    <>
      <Text variant="bodyLarge">
        {unfinished ? `${rowsStored(unfinished)} stored` : 'Checking the file…'}
      </Text>
      <View>
        <ProgressBar
          aria-label="Import"
          progress={unfinished ? unfinished.stored_rows / unfinished.total_rows : 0}
        />
      </View>
    </>
  );
}
