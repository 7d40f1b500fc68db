import type { MigrationSteps } from './steps';

export const searchByWords: MigrationSteps = () => [];
