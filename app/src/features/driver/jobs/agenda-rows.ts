import type { Agenda, JobView } from '@dispatch/sync';
import { rowsByDay, type JobRow } from './job-list';
import { isToDo } from './job-words';

/** The Today screen from top to bottom. */
export function agendaRows({ overdue, today, later, withdrawn }: Agenda): JobRow[] {
  const open = [...overdue, ...today].filter((view) => isToDo(view) && !view.job.failed_attempt);
  const next = open.find(({ job }) => job.status === 'in_progress') ?? open[0];
  const row = (view: JobView): JobRow => ({
    view,
    turn: view === next ? 'next' : 'waiting',
    overdue: overdue.includes(view),
  });
  const section = (heading: string, views: JobView[]): JobRow[] =>
    views.length > 0 ? [{ heading }, ...views.map(row)] : [];

  const above = [...section('No longer yours to do', withdrawn), ...section('Overdue', overdue)];
  return [
    ...above,
    ...(above.length > 0 ? section('Today', today) : today.map(row)),
    ...(today.length === 0 ? [{ empty: 'No jobs assigned for today.' }] : []),
    ...rowsByDay(later, ({ job }) => job.date),
  ];
}
