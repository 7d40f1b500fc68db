import { companyDay, compareStops, historyStart, isOverdue } from '@dispatch/domain';
import { wasApplied, type OwnReport } from '../sent/own-reports';
import { isPhoto } from '../stored/actions';
import type { JobView } from './job-view';

export interface Agenda {
  /** Unfinished jobs of earlier days. */
  overdue: JobView[];
  /** Today's jobs to do, and finished ones with something unsent, missing, refused or unread. */
  today: JobView[];
  later: JobView[];
  /** Cancelled or taken away, with something to send, finish or read. */
  withdrawn: JobView[];
  /** Today's jobs that need no further look. The latest is first, since its weight comes next. */
  done: JobView[];
}

export interface HistoryEntry {
  view: JobView;
  report: OwnReport;
}

function sectionOf(view: JobView, today: string, timeZone: string): keyof Agenda | null {
  const { job, toDo, withdrawn, holdsWork, news, receipt, completion } = view;
  if (toDo) return isOverdue(job, today) ? 'overdue' : job.date > today ? 'later' : 'today';
  if (holdsWork || news) return job.completed_at ? 'today' : 'withdrawn';
  if (!job.completed_at) return !withdrawn && job.date === today ? 'done' : null;
  // It was reopened, or its report now stands as a further order. History keeps it.
  if (view.listing === 'unlisted' && wasApplied(completion?.fate)) return null;
  if (job.date !== today && companyDay(Date.parse(job.completed_at), timeZone) !== today)
    return null;
  return receipt?.state === 'sent' && completion?.fate !== 'refused' ? 'done' : 'today';
}

/** The Today screen's sections. All that is not done is in stop order. */
export function agendaOf(jobs: readonly JobView[], today: string, timeZone: string): Agenda {
  const agenda: Agenda = { overdue: [], today: [], later: [], withdrawn: [], done: [] };
  for (const view of [...jobs].sort((a, b) => compareStops(a.job, b.job))) {
    const section = sectionOf(view, today, timeZone);
    if (section) agenda[section].push(view);
  }
  const doneAt = ({ job }: JobView): string => job.completed_at ?? '';
  agenda.done.sort((a, b) => doneAt(b).localeCompare(doneAt(a)));
  return agenda;
}

/** A job to drive to. One that waits for the driver's choice may be done already. */
export function isStop({ toDo, mustChoose }: JobView): boolean {
  return toDo && !mustChoose;
}

/**
 * The job under way, or else the first that the driver has not given up on. The status cannot tell:
 * a job stays in progress when it is put off, or was started by mistake.
 */
export function nextStop(agenda: Agenda, today: string, timeZone: string): JobView | undefined {
  const due = [...agenda.overdue, ...agenda.today];
  const open = due.filter((view) => isStop(view) && !view.job.failed_attempt);
  const reports = [...due, ...agenda.withdrawn, ...agenda.done].flatMap((view) => view.reports);
  const times = [...reports.map(({ at }) => at), ...open.flatMap((view) => view.startedAt ?? [])];
  const latest = times.sort().at(-1);
  const isOfToday = !!latest && companyDay(Date.parse(latest), timeZone) === today;
  return open.find(({ startedAt }) => isOfToday && startedAt === latest) ?? open[0];
}

/** Completions and whatever was refused, by the day of the work: the last 30, newest first. */
export function historyOf(
  jobs: readonly JobView[],
  today: string,
  timeZone: string,
): HistoryEntry[] {
  const since = historyStart(today);
  // A report that the office made a further order of is listed once, with that order.
  const entries = new Map<string, HistoryEntry>();
  for (const view of jobs) {
    for (const report of view.reports) {
      const isStanding = report.key === view.job.completion_id;
      if (isStanding || !entries.has(report.key)) entries.set(report.key, { view, report });
    }
  }
  return [...entries.values()]
    .filter(({ report }) => report.kind === 'completion' || report.refusal !== null)
    .filter(({ report }) => companyDay(Date.parse(report.at), timeZone) >= since)
    .sort((a, b) => Date.parse(b.report.at) - Date.parse(a.report.at));
}

export function hasUnsentWork({ unsent, hasDraft }: JobView): boolean {
  return unsent.length > 0 || hasDraft;
}

/** What would wait on this device if the driver signed out now. */
export function countUnsent(jobs: readonly JobView[]): { jobs: number; photos: number } {
  const withWork = jobs.filter(hasUnsentWork);
  const photos = withWork.flatMap(({ unsent, forms }) => [
    ...unsent.filter(isPhoto),
    ...Object.values(forms).flatMap((form) => form.photos.filter(({ queued }) => !queued)),
  ]);
  return { jobs: withWork.length, photos: photos.length };
}
