import type { MigrationSteps } from './steps';

export const accountsAndUploads: MigrationSteps = () => [];
