import type { Job } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { joinParts } from '../../../utils/format';

/** Which job a form is for, and whatever the office wrote about it. */
export function JobReminder({ job, onPress }: { job: Job; onPress?: () => void }): ReactElement {
  const notes = [job.access_notes, job.notes].filter(Boolean).join('\n');
  return (
    <Card
      title={job.site_address}
      subtitle={joinParts(job.customer_name, job.container_type_name)}
      corner={onPress && <Icon name="chevron-right" size={28} />}
      onPress={onPress}
    >
      {onPress && !!notes && (
        <Text variant="bodyMedium" numberOfLines={2}>
          {notes}
        </Text>
      )}
    </Card>
  );
}
