import { orderStatusLabels, orderTypeLabels, type User } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Chip, FilterChip } from '../../../components/chips';
import { DayPicker } from '../../../components/date-pickers';
import { formatDay } from '../../../utils/format';
import { LabelFilter, RecordFilter } from '../common/pickers';
import { useCompanyTime } from '../common/use-company-time';
import { useDrivers } from '../team/team-api';
import { useOrders, type OrderFilter } from './orders-api';

export interface ChosenFilters extends Pick<OrderFilter, 'attention' | 'date' | 'type' | 'status'> {
  driver?: User;
}

interface Props {
  chosen: ChosenFilters;
  onChange: (chosen: ChosenFilters) => void;
}

export function OrderFilters({ chosen, onChange }: Props): ReactElement {
  const { today } = useCompanyTime();
  const drivers = useDrivers('past and present');
  const waiting = useOrders({ attention: true });
  const count = waiting.data?.length
    ? ` (${waiting.data.length}${waiting.loadMore ? '+' : ''})`
    : '';
  const change = (changes: ChosenFilters): void => onChange({ ...chosen, ...changes });
  return (
    <>
      <Chip
        role="checkbox"
        label={`Needs attention${count}`}
        icon={count ? 'alert-outline' : undefined}
        on={!!chosen.attention}
        onPress={() => change({ attention: chosen.attention ? undefined : true })}
      />
      <FilterChip
        label="Date"
        shown={chosen.date && formatDay(chosen.date)}
        onClear={() => change({ date: undefined })}
      >
        {(close) => <DayPicker day={today} onPick={(date) => change({ date })} onClose={close} />}
      </FilterChip>
      <RecordFilter
        label="Driver"
        source={drivers}
        value={chosen.driver}
        onChange={(driver) => change({ driver })}
      />
      <LabelFilter
        label="Type"
        labels={orderTypeLabels}
        value={chosen.type}
        onChange={(type) => change({ type })}
      />
      <LabelFilter
        label="Status"
        labels={orderStatusLabels}
        value={chosen.status}
        onChange={(status) => change({ status })}
      />
    </>
  );
}
