import type { MigrationSteps } from './steps';

export const theRecord: MigrationSteps = () => [];
