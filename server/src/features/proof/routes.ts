import type { Routes } from '../../http/api';

export const proofRoutes: Routes = async () => undefined;
