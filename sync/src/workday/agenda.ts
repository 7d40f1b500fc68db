import { companyDay, compareStops, historyStart, isOverdue, isWithDriver } from '@dispatch/domain';
import type { JobView } from './overlay';

export interface Agenda {
  /** Unfinished jobs of earlier days. */
  overdue: JobView[];
  /** Today's jobs, and those of other days that were done today. */
  today: JobView[];
  later: JobView[];
  /** Cancelled or taken away, but holding a form, a notice or something unsent. */
  withdrawn: JobView[];
}

function sectionOf(view: JobView, today: string, timeZone: string): keyof Agenda | null {
  const { job, withdrawn, holdsWork } = view;
  if (job.completed_at) {
    const doneToday = companyDay(Date.parse(job.completed_at), timeZone) === today;
    return job.date === today || doneToday || holdsWork ? 'today' : null;
  }
  if (withdrawn || !isWithDriver(job.status)) {
    return holdsWork ? 'withdrawn' : job.date === today ? 'today' : null;
  }
  return isOverdue(job, today) ? 'overdue' : job.date > today ? 'later' : 'today';
}

/** The Today screen's sections, each in stop order. */
export function agendaOf(jobs: readonly JobView[], today: string, timeZone: string): Agenda {
  const agenda: Agenda = { overdue: [], today: [], later: [], withdrawn: [] };
  for (const view of [...jobs].sort((a, b) => compareStops(a.job, b.job))) {
    const section = sectionOf(view, today, timeZone);
    if (section) agenda[section].push(view);
  }
  return agenda;
}

/** Completed jobs of the last 30 days, newest first. */
export function historyOf(jobs: readonly JobView[], today: string): JobView[] {
  const since = historyStart(today);
  return jobs
    .filter(({ job }) => job.status === 'completed' && job.date >= since)
    .sort((a, b) => Date.parse(b.job.completed_at ?? '') - Date.parse(a.job.completed_at ?? ''));
}

export function hasUnsentWork({ unsent, hasDraft }: JobView): boolean {
  return unsent.length > 0 || hasDraft;
}

/** What would wait on this device if the driver signed out now. */
export function countUnsent(jobs: readonly JobView[]): { jobs: number; photos: number } {
  const unsent = jobs.filter(hasUnsentWork);
  const photos = unsent.flatMap(({ unsent, form }) => [
    ...unsent.filter(({ kind }) => kind === 'photo'),
    ...(form?.photos.filter(({ queued }) => !queued) ?? []),
  ]);
  return { jobs: unsent.length, photos: photos.length };
}
