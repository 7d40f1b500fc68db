import { orderListQuerySchema, orderStatusLabels, orderTypeLabels } from '@dispatch/domain';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { Chip, FilterChip } from '../../../components/chips';
import { DayPicker } from '../../../components/date-pickers';
import { formatDay } from '../../../utils/format';
import { LabelFilter } from '../common/pickers';
import { useCompanyTime } from '../common/use-company-time';
import { DriverFilter } from './driver-filter';
import { useAttentionCount } from './orders-api';

export const orderFiltersSchema = orderListQuerySchema.pick({
  attention: true,
  date: true,
  driver_id: true,
  type: true,
  status: true,
});
type Filters = z.output<typeof orderFiltersSchema>;

interface Props {
  chosen: Filters;
  onChange: (changes: Filters) => void;
}

export function OrderFilters({ chosen, onChange }: Props): ReactElement {
  const { today } = useCompanyTime();
  const waiting = useAttentionCount();
  return (
    <>
      <Chip
        role="checkbox"
        label={waiting > 0 ? `Needs attention (${waiting})` : 'Needs attention'}
        icon={waiting > 0 ? 'alert-outline' : undefined}
        on={!!chosen.attention}
        onPress={() => onChange({ attention: chosen.attention ? undefined : true })}
      />
      <FilterChip
        label="Date"
        shown={chosen.date && formatDay(chosen.date)}
        onClear={() => onChange({ date: undefined })}
      >
        {(close) => <DayPicker day={today} onPick={(date) => onChange({ date })} onClose={close} />}
      </FilterChip>
      <DriverFilter value={chosen.driver_id} onChange={(driver_id) => onChange({ driver_id })} />
      <LabelFilter
        label="Type"
        labels={orderTypeLabels}
        value={chosen.type}
        onChange={(type) => onChange({ type })}
      />
      <LabelFilter
        label="Status"
        labels={orderStatusLabels}
        value={chosen.status}
        onChange={(status) => onChange({ status })}
      />
    </>
  );
}
