import type { MigrationSteps } from './steps';

export const spreadsheets: MigrationSteps = () => [];
