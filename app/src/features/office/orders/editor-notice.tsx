import { changedFields, messages, orderStatusLabels, type Order } from '@dispatch/domain';
import type { ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import { Banner } from '../../../components/banner';
import { orderFacts } from './order-words';
import type { SaveResult } from './use-order-form';

interface Props {
  notice: SaveResult | undefined;
  errors: Partial<Record<string, Pick<FieldError, 'message'>>>;
}

/** Stands by the editor's buttons and says why it is still open: on a phone the cause may be out of view. */
export function EditorNotice({ notice, errors }: Props): ReactElement | null {
  const { root, ...byField } = errors;
  const [first, ...others] = Object.values(byField);
  const complaint =
    first && `${first.message}${others.length > 0 ? `, and ${others.length} more` : ''}.`;

  switch (notice?.kind) {
    case 'stale': {
      const advice = 'The form has their changes and yours. Check it and save again.';
      const message = [...newsOf(notice.before, notice.order), advice].join('\n');
      return <Banner tone="warning" title={messages.staleOrder} message={message} />;
    }
    case 'kept as draft':
      return (
        <Banner
          tone="warning"
          title={`Not scheduled. Order #${notice.order.number} is kept as a draft.`}
          message={complaint ?? 'It can be scheduled now.'}
        />
      );
    case undefined:
      return complaint ? <Banner tone="danger" message={`Not saved: ${complaint}`} /> : null;
  }
}

const LONGEST_NEWS = 80;

function newsOf(before: Order, after: Order): string[] {
  const factsOf = (order: Order) => ({
    Status: orderStatusLabels[order.status],
    ...orderFacts(order),
  });
  const changes: Record<string, string | null | undefined> = changedFields(
    factsOf(before),
    factsOf(after),
  );
  return Object.entries(changes).map(([label, value]) => {
    const news = `${label} is now: ${value ?? 'none'}`;
    return news.length > LONGEST_NEWS ? `${news.slice(0, LONGEST_NEWS)}…` : news;
  });
}
