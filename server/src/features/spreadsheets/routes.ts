import type { Routes } from '../../http/api';

export const spreadsheetRoutes: Routes = async () => undefined;
