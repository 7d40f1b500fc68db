import { messages } from '@dispatch/domain';
import { toast } from '../../../components/toasts';
import { useShift } from './use-workday';

/** For a refresh that the driver asked for, and therefore wants an answer to. */
export function useRefresh(): () => Promise<void> {
  const { sync } = useShift();
  return async () => {
    if (!(await sync.refresh())) toast.failed(sync.trouble.value?.message ?? messages.noAnswer);
  };
}
