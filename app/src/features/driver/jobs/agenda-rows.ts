import { isStop, type Agenda, type JobView } from '@dispatch/sync';
import type { JobCardProps } from './job-card';
import { emptyRow, rowsByDay, section, type JobRow } from './job-list';

/**
 * The Today screen from top to bottom. It begins with the next stop, however much has been done.
 * Right below comes what the office does not have or did not take, and then the other stops.
 */
export function agendaRows(
  agenda: Agenda,
  next: JobView | undefined,
  showsDone: boolean,
): JobRow[] {
  const { overdue, today, later, withdrawn, done } = agenda;
  const cards = (views: JobView[]): JobCardProps[] =>
    views.map((view) => ({
      view,
      turn: view === next ? 'next' : 'waiting',
      overdue: overdue.includes(view),
    }));
  const waiting = (views: JobView[]): JobView[] =>
    views.filter((view) => isStop(view) && view !== next);

  const nextDay = next && overdue.includes(next) ? 'Overdue' : 'Today';
  const groups: [heading: string, views: JobView[]][] = [
    [nextDay, next ? [next] : []],
    ['Not settled yet', [...overdue, ...today].filter((view) => !isStop(view))],
    ['No longer yours to do', withdrawn],
    ['Overdue', waiting(overdue)],
    ['Today', waiting(today)],
  ];
  const unfolded = showsDone ? done : [];
  const rows = groups
    .filter(([, views]) => views.length > 0)
    .flatMap(([heading, views], index, filled) => {
      const above = filled[index - 1]?.[0] ?? (unfolded.length > 0 ? 'Done' : 'Today');
      return section(heading === above ? null : heading, cards(views));
    });

  return [
    ...section(null, cards(unfolded)),
    ...rows,
    ...(today.length + done.length === 0 ? [emptyRow('No jobs assigned for today.')] : []),
    ...rowsByDay(
      later.map((view): JobCardProps => ({ view, turn: 'later' })),
      ({ view }) => view.job.date,
    ),
  ];
}
