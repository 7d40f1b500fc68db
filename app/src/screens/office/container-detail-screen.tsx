import type { ReactElement } from 'react';
import { SectionTitle, TwoColumns } from '../../components/layout';
import { ContainerCard } from '../../features/office/containers/container-card';
import { useContainerDetail } from '../../features/office/containers/containers-api';
import { Timeline } from '../../features/office/containers/timeline';
import { Loaded } from '../../features/office/common/loaded';
import { OfficeScreen } from '../../features/office/common/office-screen';
import type { RecordScreenProps } from '../../features/office/common/routes';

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
