import type { ReactElement } from 'react';
import { SectionTitle, TwoColumns } from '../../components/layout';
import { ContainerCard } from '../../features/containers/container-card';
import { useContainerDetail } from '../../features/containers/containers-api';
import { Timeline } from '../../features/containers/timeline';
import { Loaded } from '../../features/office/loaded';
import { OfficeScreen } from '../../features/office/office-screen';
import type { RecordScreenProps } from '../../features/office/routes';

export function ContainerDetailScreen({ route }: RecordScreenProps): ReactElement {
  const source = useContainerDetail(route.params.id);
  return (
    <OfficeScreen title="Container" source={source}>
      <Loaded source={source}>
        {(container) => (
          <TwoColumns
            left={<ContainerCard container={container} />}
            right={
              <>
                <SectionTitle>Timeline</SectionTitle>
                <Timeline containerId={container.id} />
              </>
            }
          />
        )}
      </Loaded>
    </OfficeScreen>
  );
}
