import { containerListQuerySchema, containerStateLabels } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/chips';
import { ListScreen } from '../../features/office/common/list-screen';
import { LabelFilter, RecordFilter } from '../../features/office/common/pickers';
import { useListFilters } from '../../features/office/common/use-list-filters';
import { useContainerTypes } from '../../features/office/company/company-api';
import { ContainerDialog } from '../../features/office/containers/container-dialog';
import { ContainerRow } from '../../features/office/containers/container-row';
import { useContainers } from '../../features/office/containers/containers-api';
import { StockSummary } from '../../features/office/containers/stock-summary';
import { useSpreadsheets } from '../../features/office/spreadsheets/use-spreadsheets';

const filtersSchema = containerListQuerySchema.pick({ type_id: true, state: true, sort: true });

export function InventoryScreen(): ReactElement {
  const { filters, setFilters, search } = useListFilters(filtersSchema);
  const { q, type_id, state, sort } = filters;
  const types = useContainerTypes();
  const [adding, setAdding] = useState(false);
  const containers = useContainers({ ...filters, count: true });
  const spreadsheets = useSpreadsheets('containers');
  const isNarrowed = !!(q || type_id || state);
  const isLongestFirst = sort === 'longest_on_site';
  const chooseType = (id: string | undefined): void => setFilters({ type_id: id });
  return (
    <>
      <ListScreen
        title="Containers"
        noun="container"
        source={containers}
        search={{ search, placeholder: 'Number, customer, street or phone' }}
        filters={
          <>
            <Chip
              role="checkbox"
              label="Longest on site"
              on={isLongestFirst}
              onPress={() => setFilters({ sort: isLongestFirst ? undefined : 'longest_on_site' })}
            />
            <RecordFilter label="Type" source={types} value={type_id} onChange={chooseType} />
            <LabelFilter
              label="State"
              labels={containerStateLabels}
              value={state}
              onChange={(state) => setFilters({ state })}
            />
          </>
        }
        summary={
          !q && <StockSummary types={types.data ?? []} chosenId={type_id} onChoose={chooseType} />
        }
        actions={spreadsheets.buttons}
        empty={{
          icon: 'package-variant-closed',
          message: isNarrowed
            ? 'No container matches. Change the search or clear a filter.'
            : 'No containers yet – add your first container, or import a spreadsheet.',
          children: !isNarrowed && spreadsheets.importButton,
        }}
        add={{ label: 'Add container', onPress: () => setAdding(true) }}
        row={(container) => <ContainerRow container={container} />}
      />
      {spreadsheets.dialog}
      {adding && <ContainerDialog onClose={() => setAdding(false)} />}
    </>
  );
}
