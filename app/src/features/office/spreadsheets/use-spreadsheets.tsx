import type { ImportKind } from '@dispatch/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { useLive } from '../common/use-live';
import { ExportButton } from './export-button';
import { ImportDialog } from './import-dialog';
import { useImportProgressQuery } from './spreadsheets-api';

interface Spreadsheets {
  /** Import and Export, for a list that has rows. */
  buttons: ReactElement;
  importButton: ReactElement;
  /** To be rendered outside the list, whose empty state goes with the first rows that arrive. */
  dialog: ReactNode;
}

export function useSpreadsheets(kind: ImportKind): Spreadsheets {
  const [open, setOpen] = useState(false);
  // Every batch is a change that the server announces, so this follows an import as it runs.
  const unfinished = useLive(useImportProgressQuery(kind)).data?.unfinished ?? null;
  const importButton = (
    <ActionButton
      label={unfinished?.cut_short ? 'Finish import' : 'Import'}
      icon={unfinished?.cut_short ? 'alert-outline' : 'tray-arrow-up'}
      onPress={() => setOpen(true)}
    />
  );
  return {
    importButton,
    buttons: (
      <ButtonRow>
        {importButton}
        <ExportButton kind={kind} />
      </ButtonRow>
    ),
    dialog: open && (
      <ImportDialog kind={kind} unfinished={unfinished} onClose={() => setOpen(false)} />
    ),
  };
}
