import { userSchema, type User } from '@dispatch/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { FilterChip } from '../../../components/chips';
import { api } from '../../../services/api';
import { recordUrl } from '../common/calls';
import { FilterPicker, type FilterProps } from '../common/pickers';
import { useDrivers } from '../team/team-api';

const { useFilteredDriverQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    filteredDriver: build.query<User, string>({
      query: (id) => ({ url: recordUrl('users', id), expect: userSchema }),
    }),
  }),
});

type Props = Omit<FilterProps<string>, 'label'>;

/** Follows the team only while its picker is open, or every change would cost the list a request. */
export function DriverFilter({ value, onChange }: Props): ReactElement {
  const name = useFilteredDriverQuery(value ?? skipToken).currentData?.name ?? 'Driver';
  return (
    <FilterChip label="Driver" shown={value && name} onClear={() => onChange(undefined)}>
      {(close) => <DriverPicker onChange={onChange} onClose={close} />}
    </FilterChip>
  );
}

function DriverPicker(props: Pick<Props, 'onChange'> & { onClose: () => void }): ReactElement {
  return <FilterPicker {...props} label="Driver" source={useDrivers('past and present')} />;
}
