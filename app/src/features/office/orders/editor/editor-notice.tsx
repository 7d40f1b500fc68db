import { messages } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../../components/banner';
import { partLabels, type Part } from './typed-order';
import type { OrderForm } from './use-order-form';

/** The notice must leave room for the form, where each change stands in full. */
const MOST_NEWS = 4;
const LONGEST_NEWS = 80;

const cutShort = (news: string): string =>
  news.length > LONGEST_NEWS ? `${news.slice(0, LONGEST_NEWS).replace(/\s+/g, ' ')}…` : news;

/** Stands by the editor's buttons and says why it is still open: on a phone the cause may be out of view. */
export function EditorNotice({ editor }: { editor: OrderForm }): ReactElement | null {
  const { notice, form } = editor;
  const { root, ...byField } = form.formState.errors;
  const [first, ...others] = Object.values(byField);
  const complaint =
    first && `${first.message}${others.length > 0 ? `, and ${others.length} more` : ''}.`;

  if (notice?.kind === 'kept as draft') {
    return (
      <Banner
        tone="warning"
        title={`Not scheduled. Order #${notice.order.number} is kept as a draft.`}
        message={complaint ?? 'It can be scheduled now.'}
      />
    );
  }
  const refusal = root?.message ?? (complaint && `Not saved: ${complaint}`);
  if (refusal) return <Banner tone="danger" message={refusal} />;
  if (!notice) return null;
  const message = [...notice.news.slice(0, MOST_NEWS).map(cutShort), adviceFor(editor)].join('\n');
  return <Banner tone="warning" title={messages.staleOrder} message={message} />;
}

function adviceFor({ saved, clashes }: OrderForm): string {
  if (saved?.status === 'cancelled') return 'To save your changes, it has to be reopened.';
  if (saved?.status === 'completed') return 'Only the price note of a completed order can change.';
  const names = (Object.keys(clashes) as Part[]).map((part) => partLabels[part]);
  return names.length > 0
    ? `You both changed: ${names.join(', ')}. Choose there what to keep, and save again.`
    : 'The form has their changes and yours. Check it and save again.';
}
