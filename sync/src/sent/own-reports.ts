import { workChangedSince } from '@dispatch/domain';
import { isAdditionTo, isReport, type PendingAction, type ReportStep } from '../stored/actions';
import { basisOf, type Basis, type Job } from '../stored/job';
import type { SentReport } from '../stored/sent';
import type { Decision } from '../stored/workday';
import { isKeptForOffice } from './kept-refusals';

export interface Findings {
  placed_number: string | null;
  collected_number: string | null;
  weight_note: string | null;
  problem: string | null;
}

/** Something that the driver reported, with all that they added to it. */
export interface OwnReport extends Findings {
  key: string;
  /** An addition stands alone only if it was refused. */
  kind: 'completion' | 'attempt' | 'addition';
  at: string;
  /** The facts of its day. */
  work: Basis;
  photoCount: number;
  /**
   * Resent is a report that the server had forgotten, and that the office has yet to accept.
   * Retracted is one that the office has taken back.
   */
  fate: 'pending' | 'applied' | 'retracted' | 'refused' | 'resent' | 'unknown_order';
  refusal: string | null;
  canAdd: boolean;
}

interface FiledReport extends SentReport {
  isQueued: boolean;
}

const KINDS = { complete: 'completion', attempt: 'attempt', amend: 'addition' } as const;

const NO_FINDINGS: Findings = {
  placed_number: null,
  collected_number: null,
  weight_note: null,
  problem: null,
};

/** A later number or weight replaces the earlier one. A later problem joins it. */
export function mergeFindings(...reports: Partial<Findings>[]): Findings {
  return reports.reduce<Findings>(
    (earlier, later) => ({
      placed_number: later.placed_number ?? earlier.placed_number,
      collected_number: later.collected_number ?? earlier.collected_number,
      weight_note: later.weight_note ?? earlier.weight_note,
      problem: [earlier.problem, later.problem].filter(Boolean).join('\n') || null,
    }),
    NO_FINDINGS,
  );
}

function countPhotos(steps: ReportStep[]): number {
  return steps.reduce((count, { payload }) => count + payload.photos.length, 0);
}

/** A report that is both answered and queued counts as queued. */
function filedReports(sent: SentReport[], unsent: readonly PendingAction[]): FiledReport[] {
  const filed = new Map(sent.map((report) => [report.step.id, { ...report, isQueued: false }]));
  for (const step of unsent.filter(isReport)) {
    const refusal = step.resent ? (filed.get(step.id)?.refusal ?? null) : null;
    filed.set(step.id, { step, refusal, isQueued: true });
  }
  return [...filed.values()];
}

function fateOf(report: FiledReport, job: Job, decisions: Decision[]): OwnReport['fate'] {
  const { step, refusal, isQueued } = report;
  const outcome = decisions.find(({ action_id }) => action_id === step.id)?.outcome;
  if (outcome === 'retracted') return 'retracted';
  if (outcome === 'accepted' || (step.id === job.completion_id && !isQueued)) return 'applied';
  if (step.resent && isKeptForOffice(refusal)) return 'resent';
  if (refusal) return refusal.code === 'not_found' ? 'unknown_order' : 'refused';
  return isQueued ? 'pending' : 'applied';
}

export function wasApplied(fate: OwnReport['fate'] | undefined): boolean {
  return fate === 'applied' || fate === 'retracted';
}

/** All that the driver sent or queued for a job, oldest first, whatever became of it. */
export function ownReports(
  job: Job,
  sent: SentReport[],
  unsent: readonly PendingAction[],
  decisions: Decision[],
): OwnReport[] {
  const filed = filedReports(sent, unsent);
  const isFolded = ({ step, refusal }: FiledReport): boolean =>
    step.kind === 'amend' && (!refusal || refusal.code === 'not_found');
  const folded = filed.filter(isFolded).map(({ step }) => step);
  return filed
    .filter((report) => !isFolded(report))
    .map((report): OwnReport => {
      const { step, refusal } = report;
      const parts = [step, ...folded.filter((other) => isAdditionTo(step.id, other))];
      const fate = fateOf(report, job, decisions);
      return {
        ...mergeFindings(...parts.map(({ payload }) => payload)),
        key: step.id,
        kind: KINDS[step.kind],
        at: step.payload.at,
        work: step.basis,
        photoCount: countPhotos(parts),
        fate,
        refusal: refusal && !wasApplied(fate) ? refusal.reason : null,
        canAdd: step.kind === 'complete' && fate !== 'unknown_order',
      };
    });
}

/** Takes in the server's word on a completed job, which another phone or the office may have completed. */
export function withStandingCompletion(
  job: Job,
  reports: OwnReport[],
  unsent: readonly PendingAction[],
): OwnReport[] {
  if (!job.completed_at) return reports;
  const own = reports.findLast(({ key, kind, fate, work }) =>
    job.completion_id
      ? key === job.completion_id
      : kind === 'completion' && fate === 'applied' && !workChangedSince(work.version, job),
  );
  const key = own?.key ?? job.completion_id ?? job.id;
  const additions = unsent.filter((action) => isAdditionTo(key, action));
  const standing = {
    ...mergeFindings(job, ...additions.map(({ payload }) => payload)),
    at: job.completed_at,
    photoCount: job.photo_count + countPhotos(additions),
  };
  if (own) return reports.map((report) => (report === own ? { ...own, ...standing } : report));
  const adopted: OwnReport = {
    ...standing,
    key,
    kind: 'completion',
    work: basisOf(job),
    fate: 'applied',
    refusal: null,
    canAdd: job.completion_id !== null,
  };
  const isPending = ({ fate }: OwnReport): boolean => fate === 'pending';
  return [...reports.filter((report) => !isPending(report)), adopted, ...reports.filter(isPending)];
}
