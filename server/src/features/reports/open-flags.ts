import type { ReportFlag, ReportOrigin } from '@dispatch/domain';
import { columnOf, type LoggedReport, type ReportContent } from './report-log';
import type { MovePlan } from './report-moves';

// Which flags a report begins with.

interface Succession {
  origin: ReportOrigin;
  content: ReportContent;
  previous?: LoggedReport;
  flags?: ReportFlag[];
}

const keyOf = ({ reason, number, warning, field, from, to }: ReportFlag): string =>
  JSON.stringify([reason, number, warning, field, from, to]);

export function withoutRepeats(flags: ReportFlag[]): ReportFlag[] {
  return [...new Map(flags.map((each) => [keyOf(each), each])).values()];
}

/** Its own, and those of the superseded report that are neither handled nor answered. */
export function openFlags(report: Succession, plan: MovePlan): ReportFlag[] {
  const { previous, flags = [] } = report;
  const handled = previous?.handled_at ? previous.flags.map(keyOf) : [];
  const ofMoves = plan.flags.filter((flag) => !handled.includes(keyOf(flag)));
  return withoutRepeats([...inherited(report, plan), ...flags, ...ofMoves]);
}

function inherited({ previous, origin, content }: Succession, { moves }: MovePlan): ReportFlag[] {
  if (!previous?.needs_attention) return [];
  // These are verdicts on the whole report, but a damaged kerb still wants a phone call.
  if (origin === 'acceptance' || origin === 'retraction') {
    return previous.flags.filter(({ reason }) => reason === 'problem');
  }
  return previous.flags.filter((flag) => {
    if (!flag.number) return origin !== 'correction' || !isPutRight(flag, previous, content);
    // Any other move is judged anew, by when a number that was unknown has become a container.
    return moves.some(
      ({ number, isKept }) => number === flag.number && (isKept || flag.warning === 'unknown'),
    );
  });
}

function isPutRight(flag: ReportFlag, before: ReportContent, after: ReportContent): boolean {
  if (flag.reason === 'photo_missing') return after.photo_ids.length > before.photo_ids.length;
  const isAboutTime = flag.reason === 'time_adjusted' || flag.reason === 'day_changed';
  const field = isAboutTime ? 'at' : flag.field;
  return !!field && after[columnOf(field)] !== before[columnOf(field)];
}
