import {
  containerStateLabels,
  describeContainerChange,
  type ContainerChange,
  type Order,
  type Place,
  type PlaceAnswer,
} from '@dispatch/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ButtonRow } from '../../../../components/buttons';
import { Chip } from '../../../../components/chips';
import { FieldFrame } from '../../../../components/text-field';
import { useAfterTyping } from '../../../../components/use-after-typing';
import { failureOf } from '../../../../services/failure';
import { recordApi, type Proposal } from './record-api';

interface ContainerChanges {
  /** What will become of each container, and a question for each whose place is left unknown. */
  view: ReactElement;
  /** The answers to send with this entry. It rejects if a question has yet to be seen. */
  placesFor: (entry: Proposal['entry']) => Promise<PlaceAnswer[]>;
}

/** Has the server try an entry out, for as long as it is being filled in. */
export function useContainerChanges(
  { id, version }: Order,
  draft: Proposal['entry'] | undefined,
): ContainerChanges {
  const order = { id, version };
  const entry = JSON.parse(useAfterTyping(JSON.stringify(draft ?? null))) as
    Proposal['entry'] | null;
  const live = recordApi.usePreviewQuery(entry ? { order, entry } : skipToken);
  const [tryOut] = recordApi.useLazyPreviewQuery();
  const [answers, setAnswers] = useState<Record<string, Place>>({});
  // After a lost reply the order has moved on, but the repeat must still carry the same answers.
  const isFaulty = !!live.error && failureOf(live.error).code === 'invalid';
  const changes = (entry && !isFaulty && live.data?.containers) || [];

  async function placesFor(entry: Proposal['entry']): Promise<PlaceAnswer[]> {
    // Without a preview, the write itself says what is wrong, or finds that it has already arrived.
    const { data, error } = await tryOut({ order, entry });
    const uncertain = ((error ? changes : data?.containers) ?? []).filter(isQuestion);
    const unseen = uncertain.find(
      ({ number }) => !changes.some((shown) => shown.number === number && isQuestion(shown)),
    );
    if (unseen) {
      if (!live.isUninitialized) void live.refetch();
      throw new Error(`Check where ${unseen.number} stands, then save again.`);
    }
    return uncertain.map(({ container_id, to }) => {
      const { state, site_id } = answers[container_id] ?? to;
      return { container_id, state, site_id };
    });
  }

  const certain = changes.filter((change) => !isQuestion(change));
  const view = (
    <>
      {certain.length > 0 && (
        <FieldFrame label="What changes">
          <Text variant="bodyMedium">{certain.map(describeContainerChange).join('\n')}</Text>
        </FieldFrame>
      )}
      {changes.filter(isQuestion).map((change) => (
        <WhereQuestion
          key={change.number}
          change={change}
          answer={answers[change.container_id] ?? change.to}
          onAnswer={(place) => setAnswers({ ...answers, [change.container_id]: place })}
        />
      ))}
    </>
  );
  return { view, placesFor };
}

type Uncertain = ContainerChange & { to: Place };

function isQuestion(change: ContainerChange): change is Uncertain {
  return change.is_uncertain && !!change.to;
}

const AWAY_FROM_CUSTOMERS = (['in_yard', 'in_transit', 'maintenance'] as const).map(
  (state): Place => ({ state, site_id: null, site_address: null }),
);

const keyOf = ({ state, site_id }: Place): string => site_id ?? state;

interface WhereQuestionProps {
  change: Uncertain;
  answer: Place;
  onAnswer: (place: Place) => void;
}

function WhereQuestion({ change, answer, onAnswer }: WhereQuestionProps): ReactElement {
  const question = `Where does ${change.number} stand?`;
  const known = change.from ? [change.to, change.from] : [change.to];
  const places = new Map([...known, ...AWAY_FROM_CUSTOMERS].map((place) => [keyOf(place), place]));
  return (
    <FieldFrame label={question} hint="No other job says where it is.">
      <View role="radiogroup" aria-label={question}>
        <ButtonRow>
          {[...places].map(([key, place]) => (
            <Chip
              key={key}
              role="radio"
              label={place.site_address ?? containerStateLabels[place.state]}
              on={key === keyOf(answer)}
              onPress={() => onAnswer(place)}
            />
          ))}
        </ButtonRow>
      </View>
    </FieldFrame>
  );
}
