import {
  IMPORT_TOO_LARGE,
  importLimits,
  type ImportKind,
  type ImportResult,
} from '@dispatch/domain';
import { useRef, useState } from 'react';
import type { PickedFile } from '../../../services/document-types';
import { documents } from '../../../services/documents';
import { failureOf, type Failure } from '../../../services/failure';
import { sendImport, type ReadingChoices } from './spreadsheets-api';

interface ImportState {
  step: 'start' | 'checking' | 'preview' | 'storing' | 'done';
  file?: PickedFile;
  choices: ReadingChoices;
  /** The preview, or at the end what was stored. */
  result?: ImportResult;
  failure?: Failure;
}

export interface Import extends ImportState {
  pickFile: () => Promise<void>;
  choose: (choices: ReadingChoices) => Promise<void>;
  confirm: () => Promise<void>;
}

const CUT_SHORT = 'The import was cut short. Run it again to finish it: nothing is doubled.';

/** The way from picking a file, through its preview, to storing it. */
export function useImport(kind: ImportKind): Import {
  const [state, setState] = useState<ImportState>({ step: 'start', choices: {} });
  const latestCheck = useRef(0);

  async function check(file: PickedFile, choices: ReadingChoices, shown?: ImportResult) {
    const turn = ++latestCheck.current;
    setState({ step: 'checking', file, choices, result: shown });
    const answer =
      file.bytes > importLimits.bytes
        ? { failure: { code: 'too_large' as const, message: IMPORT_TOO_LARGE } }
        : await settled(sendImport(kind, file, choices, { dry_run: true }));
    if (turn === latestCheck.current) setState({ step: 'preview', file, choices, ...answer });
  }

  return {
    ...state,
    async pickFile() {
      const file = await documents.pick();
      if (file) await check(file, {});
    },
    async choose(choices) {
      if (state.file) await check(state.file, { ...state.choices, ...choices }, state.result);
    },
    async confirm() {
      const { step, file, choices, result } = state;
      if (step !== 'preview' || !file || !result) return;
      setState({ ...state, step: 'storing', failure: undefined });
      const skip_errors = result.errors.length > 0;
      const answer = await settled(sendImport(kind, file, choices, { skip_errors }));
      // A colleague's edit has made errors of rows that the preview passed.
      if (answer.result?.stored === false) return check(file, choices);
      const failure = answer.failure && { message: `${CUT_SHORT} ${answer.failure.message}` };
      setState({ ...state, ...answer, failure, step: answer.result ? 'done' : 'preview' });
    },
  };
}

function settled(call: Promise<ImportResult>): Promise<Pick<ImportState, 'result' | 'failure'>> {
  return call.then(
    (result) => ({ result }),
    (error: unknown) => ({ failure: failureOf(error) }),
  );
}
