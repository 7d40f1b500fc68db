import type { DriverSync, JobView, Stock } from '@dispatch/sync';
import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { JobAlerts } from '../alerts/job-alerts';
import type { WorkdayState } from './workday-slice';

/** What lives from a driver's sign-in to their sign-out. */
export interface Shift {
  sync: DriverSync;
  alerts: JobAlerts;
}

export const ShiftContext = createContext<Shift | null>(null);

export function useShift(): Shift {
  const shift = useContext(ShiftContext);
  if (!shift) throw new Error('This screen needs a signed-in driver');
  return shift;
}

const useSelectorOnWorkday = useSelector.withTypes<{ workday: WorkdayState }>();

export function useWorkday(): WorkdayState {
  return useSelectorOnWorkday(({ workday }) => workday);
}

/** Undefined once the job has left this device, and for a job that never was this driver's. */
export function useJob(orderId: string): JobView | undefined {
  return useSelectorOnWorkday(({ workday }) => workday.jobs.find(({ job }) => job.id === orderId));
}

/** The company's day. */
export function useToday(): string {
  return useSelectorOnWorkday(({ workday }) => workday.today);
}

export function useStock(): Stock {
  return useSelectorOnWorkday(({ workday }) => workday.stock);
}
