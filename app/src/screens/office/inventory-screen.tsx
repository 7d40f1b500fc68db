import { containerStateLabels, type ContainerState, type ContainerType } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { RecordRow } from '../../components/record-row';
import { useSearch } from '../../components/search-field';
import { useContainerTypes } from '../../features/office/company/company-api';
import { ContainerDialog } from '../../features/office/containers/container-dialog';
import { useContainers } from '../../features/office/containers/containers-api';
import { StatePill } from '../../features/office/containers/state-pill';
import { ListScreen } from '../../features/office/common/list-screen';
import { LabelFilter, RecordFilter } from '../../features/office/common/pickers';
import { useOfficeNavigation } from '../../features/office/common/routes';

export function InventoryScreen(): ReactElement {
  const navigation = useOfficeNavigation();
  const search = useSearch();
  const types = useContainerTypes();
  const [type, setType] = useState<ContainerType>();
  const [state, setState] = useState<ContainerState>();
  const [adding, setAdding] = useState(false);
  const containers = useContainers({ q: search.q, type_id: type?.id, state });
  return (
    <>
      <ListScreen
        title="Containers"
        source={containers}
        search={{ search, placeholder: 'Container number' }}
        filters={
          <>
            <RecordFilter label="Type" source={types} value={type} onChange={setType} />
            <LabelFilter
              label="State"
              labels={containerStateLabels}
              value={state}
              onChange={setState}
            />
          </>
        }
        empty={{
          icon: 'package-variant-closed',
          message:
            search.q || type || state
              ? 'No container matches. Change the search or clear a filter.'
              : 'No containers yet – add your first container.',
        }}
        add={{ label: 'Add container', onPress: () => setAdding(true) }}
        row={(container) => (
          <RecordRow
            title={container.number}
            subtitle={container.type_name}
            cells={[
              { icon: 'domain', text: container.customer_name },
              { icon: 'map-marker-outline', text: container.site_address },
            ]}
            status={<StatePill state={container.state} />}
            onPress={() => navigation.push('Container', { id: container.id })}
          />
        )}
      />
      {adding && <ContainerDialog onClose={() => setAdding(false)} />}
    </>
  );
}
