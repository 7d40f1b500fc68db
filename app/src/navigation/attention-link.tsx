import type { ReactElement } from 'react';
import { ActionButton } from '../components/buttons';
import { useOfficeNavigation } from '../features/office/common/routes';
import { useAttentionCount, useFollowAttention } from '../features/office/orders/orders-api';

/** The Orders tab's count, for screens that cover the tabs. */
export function AttentionLink(): ReactElement | null {
  const navigation = useOfficeNavigation();
  useFollowAttention();
  const waiting = useAttentionCount();
  if (waiting === 0) return null;
  return (
    <ActionButton
      label={String(waiting)}
      aria-label={`Show orders needing attention (${waiting})`}
      icon="alert-outline"
      onPress={() => navigation.popTo('Tabs', { screen: 'Orders', params: { attention: 'true' } })}
    />
  );
}
