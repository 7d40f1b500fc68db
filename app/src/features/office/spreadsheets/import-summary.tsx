import type { ImportCounts, ImportKind, ImportResult, RowNote } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton } from '../../../components/buttons';
import type { Tone } from '../../../components/theme';
import { countOf } from '../../../utils/format';

const KIND_LABELS: Record<ImportKind, string> = {
  customers: 'Customers',
  containers: 'Containers',
};

const FIRST_NOTES = 5;
const MORE_NOTES = 100;

interface Props {
  kind: ImportKind;
  result: ImportResult;
}

/** What an import would do, or has done. */
export function ImportSummary({ kind, result }: Props): ReactElement {
  const { stored, sites, errors, changes, differences } = result;
  const lines = [countsLine(KIND_LABELS[kind], result), sites && countsLine('Sites', sites)];
  const hasNews = result.created + result.updated > 0;
  const outlook = hasNews ? 'Nothing is stored yet' : 'Nothing to import';
  return (
    <>
      <Banner
        tone={stored ? 'success' : 'neutral'}
        title={stored ? 'Stored' : outlook}
        message={lines.filter(Boolean).join('\n')}
      />
      <Notes
        tone="danger"
        title={stored ? 'Left out' : countOf(errors.length, 'error')}
        notes={errors}
      />
      <Notes tone="warning" title="Moved since, so left as they are" notes={differences} />
      <Notes tone="info" title={countOf(changes.length, 'change')} notes={changes} />
    </>
  );
}

function countsLine(records: string, { created, updated, unchanged }: ImportCounts): string {
  const counted = (count: number, what: string): string =>
    `${count.toLocaleString('en')}\u00A0${what}`;
  return `${records}: ${counted(created, 'new')}, ${counted(updated, 'changed')}, ${counted(unchanged, 'unchanged')}`;
}

function Notes(props: { tone: Tone; title: string; notes: RowNote[] }): ReactElement | null {
  const { tone, title, notes } = props;
  const [shown, setShown] = useState(FIRST_NOTES);
  if (notes.length === 0) return null;
  const lines = notes
    .slice(0, shown)
    .map(({ row, column, message }) => `Row ${row}, ${column}: ${message}`);
  return (
    <Banner tone={tone} title={title} message={lines.join('\n\n')}>
      {notes.length > shown && (
        <ActionButton label="Show more" onPress={() => setShown(shown + MORE_NOTES)} />
      )}
    </Banner>
  );
}
