import type { ExportFormat, ExportKind, WorkQuery } from '@dispatch/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../../components/buttons';
import { Dialog } from '../../../components/dialog';
import { useWrite } from '../../../components/use-write';
import { useCompanyTime } from '../common/use-company-time';
import { saveExport } from './spreadsheets-api';
import { lastMonth, WorkPeriod } from './work-period';

export function ExportButton({ kind }: { kind: ExportKind }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ActionButton label="Export" icon="tray-arrow-down" onPress={() => setOpen(true)} />
      {open && kind === 'work' && <WorkExportDialog onClose={close} />}
      {open && kind !== 'work' && (
        <ExportDialog kind={kind} onClose={close}>
          <Text variant="bodyLarge">
            All your {kind}, in a file that you can edit and import again.
          </Text>
        </ExportDialog>
      )}
    </>
  );
}

function WorkExportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { today } = useCompanyTime();
  const [period, setPeriod] = useState(lastMonth(today));
  return (
    <ExportDialog kind="work" period={period} onClose={onClose}>
      <WorkPeriod today={today} period={period} onChange={setPeriod} />
    </ExportDialog>
  );
}

interface ExportDialogProps {
  kind: ExportKind;
  period?: WorkQuery;
  onClose: () => void;
  children: ReactNode;
}

function ExportDialog({ kind, period, onClose, children }: ExportDialogProps): ReactElement {
  const { run, busy, complaint } = useWrite();
  const [format, setFormat] = useState<ExportFormat>();
  const saveAs = (wanted: ExportFormat) => ({
    busy: busy && format === wanted,
    onPress: () =>
      run(async () => {
        setFormat(wanted);
        await saveExport(kind, wanted, period);
        onClose();
      }),
  });
  return (
    <Dialog
      title={`Export ${kind}`}
      onClose={onClose}
      actions={
        <>
          <ActionButton label="Cancel" onPress={onClose} />
          <ActionButton label="CSV" {...saveAs('csv')} />
          <ActionButton label="Excel (xlsx)" look="accent" {...saveAs('xlsx')} />
        </>
      }
    >
      {children}
      {complaint}
    </Dialog>
  );
}
