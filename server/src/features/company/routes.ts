import { companyChangesSchema, companySchema } from '@dispatch/domain';
import { route, type Routes } from '../../http/api';
import { inWrite } from '../../services/scope';
import { updateCompany } from './company';

export const companyRoutes: Routes = async (api) => {
  api.get(
    '/company',
    route('office', "Read the company's settings", { response: { 200: companySchema } }),
    async ({ scope }) => scope.company,
  );

  api.patch(
    '/company',
    route('admin', "Change the company's settings", {
      body: companyChangesSchema,
      response: { 200: companySchema },
    }),
    ({ scope, body }) => inWrite(scope, (write) => updateCompany(write, body)),
  );
};
