import { orderTypeLabels, type Container, type OrderType } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { useOfficeNavigation } from '../common/routes';

export type ChooseWork = (container: Container, type: OrderType) => void;

const COLLECTIONS = ['pickup', 'exchange', 'empty_return'] as const;

/** Opens a new order that is filled in but for its date. */
export function useOrderWork(): ChooseWork {
  const navigation = useOfficeNavigation();
  return ({ id, customer_id, current_site_id, type_id }, type) =>
    navigation.push('NewOrder', {
      customer: customer_id ?? undefined,
      site: current_site_id ?? undefined,
      type,
      container_type: type_id,
      container: id,
    });
}

interface Props {
  container: Container;
  types?: readonly OrderType[];
  chosen?: OrderType | null;
  onChoose: ChooseWork;
}

/** What can be ordered for a container that stands at a customer. */
export function CollectButtons(props: Props): ReactElement {
  const { container, types = COLLECTIONS, chosen, onChoose } = props;
  return (
    <ButtonRow>
      {types.map((type) => (
        <ActionButton
          key={type}
          label={orderTypeLabels[type]}
          aria-label={`${orderTypeLabels[type]} ${container.number}`}
          look={type === chosen ? 'accent' : 'outlined'}
          icon={type === chosen ? 'check' : undefined}
          onPress={() => onChoose(container, type)}
        />
      ))}
    </ButtonRow>
  );
}
