import { orderTypeLabels } from '@dispatch/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Banner } from '../../../../components/banner';
import { ActionButton, ButtonRow } from '../../../../components/buttons';
import { formatDay, joinParts } from '../../../../utils/format';
import { useContainerTypes } from '../../company/company-api';
import { useCustomer } from '../../customers/customers-api';
import { partLabels, partOf, typedValues, type Part, type TypedOrder } from './typed-order';
import type { OrderForm } from './use-order-form';

interface Props {
  editor: OrderForm;
  part: Part;
}

/** Stands under a field that shows a colleague's change, with what this user had typed there. */
export function ClashNote({ editor, part }: Props): ReactElement | null {
  const mine = editor.clashes[part];
  return mine ? <Choice editor={editor} part={part} mine={mine} /> : null;
}

function Choice({ editor, part, mine }: Props & { mine: TypedOrder }): ReactElement {
  const words = useWords(mine);
  const theirWords = useWords(partOf(typedValues(editor.saved ?? {}), part));
  const note = useRef<View>(null);
  const { submitCount } = editor.form.formState;
  // In a browser this scrolls to the choice, each time that it holds up a save.
  useEffect(() => note.current?.focus(), [submitCount]);
  const isNote = part === 'notes' || part === 'price_note';
  const settle = (label: string, values?: TypedOrder): ReactElement => (
    <ActionButton
      label={label}
      aria-label={`${label}: ${partLabels[part]}`}
      onPress={() => editor.settle(part, values)}
    />
  );
  return (
    <View ref={note} tabIndex={-1}>
      <Banner tone="warning" message="Someone else changed this too.">
        <Version label="Theirs" words={theirWords} />
        <Version label="Yours" words={words} />
        <ButtonRow>
          {isNote &&
            !!theirWords &&
            !!words &&
            settle('Keep both', { [part]: joinNotes(theirWords, words) })}
          {settle('Keep theirs')}
          {settle('Use mine', mine)}
        </ButtonRow>
      </Banner>
    </View>
  );
}

/** A long text is cut off in its field, so both stand here in full. */
function Version({ label, words }: Record<'label' | 'words', string>): ReactElement {
  return (
    <>
      <Text variant="labelLarge">{label}</Text>
      <Text variant="bodyMedium" selectable>
        {words || 'Nothing'}
      </Text>
    </>
  );
}

function useWords(typed: TypedOrder): string {
  const customer = useCustomer(typed.customer_id).data;
  const types = useContainerTypes().data;
  return joinParts(
    customer?.name,
    customer?.sites.find(({ id }) => id === typed.site_id)?.address,
    typed.type && orderTypeLabels[typed.type],
    types?.find(({ id }) => id === typed.container_type_id)?.name,
    typed.material,
    typed.date && formatDay(typed.date),
    typed.window_start && `from ${typed.window_start}`,
    typed.window_end && `until ${typed.window_end}`,
    typed.notes,
    typed.price_note,
  );
}

/** Their note, and after it those of my sentences that it lacks. */
function joinNotes(theirs: string, mine: string): string {
  const sentencesOf = (note: string): string[] =>
    (note.match(/[^\n]+?(?:[.!?](?=\s)|$)/gm) ?? []).map((sentence) => sentence.trim());
  const known = new Set(sentencesOf(theirs));
  const added = sentencesOf(mine).filter((sentence) => !known.has(sentence));
  return [theirs, ...added].join('\n');
}
