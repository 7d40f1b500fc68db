import { z } from 'zod';
import { byId, route, type Routes } from '../../http/api';
import { passSchema } from '../../services/photo-links';
import { readProof } from './proof';
import { proofSubject } from './proof-link';
import { PROOF_POLICY, proofPage } from './proof-page';

export const proofRoutes: Routes = async (api, { services }) => {
  api.get(
    '/orders/:id/proof',
    route('public', "Read a completed order's printable proof through a signed link", {
      params: byId,
      querystring: passSchema,
      produces: ['text/html'],
      response: { 200: z.unknown() },
    }),
    async ({ params: { id }, query: pass }, reply) => {
      const now = services.clock();
      services.photoLinks.requirePass(proofSubject(id), pass, now);
      const page = proofPage(await readProof({ ...services, now }, id), now);
      return reply
        .header('content-security-policy', PROOF_POLICY)
        .type('text/html; charset=utf-8')
        .send(page);
    },
  );
};
