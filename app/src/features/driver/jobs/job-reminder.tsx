import type { Job } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { joinParts } from '../../../utils/format';
import { useDriverNavigation } from './driver-routes';
import { SiteButtons, SiteNotes } from './site-parts';

/** Which job a form is for, with all that the driver needs on the way there and at the gate. */
export function JobReminder({ job }: { job: Job }): ReactElement {
  const navigation = useDriverNavigation();
  return (
    <Card
      title={job.site_address}
      subtitle={`${job.customer_name}\n${joinParts(job.container_type_name, job.material)}`}
      corner={<Icon name="chevron-right" size={28} />}
      onPress={() => navigation.navigate('Job', { id: job.id }, { pop: true })}
      actions={<SiteButtons job={job} />}
    >
      <SiteNotes job={job} brief />
    </Card>
  );
}
