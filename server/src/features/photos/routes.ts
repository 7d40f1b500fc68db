import { photoReferenceSchema, photoSchema } from '@dispatch/domain';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { byId, route, type Routes } from '../../http/api';
import { passSchema } from '../../services/photo-links';
import { sendPhoto } from './downloads';
import { readUploadForm, uploadLimits } from './upload-form';
import { receivePhoto, requireUploadTarget } from './uploads';

export const photoRoutes: Routes = async (api, { services }) => {
  await api.register(multipart, { limits: uploadLimits });

  api.post(
    '/orders/:id/photos',
    {
      ...route('signed-in', 'Upload a photo. Safe to repeat with the same id', {
        params: byId,
        consumes: ['multipart/form-data'],
        body: photoReferenceSchema.extend({ file: z.file() }),
        response: { 200: photoSchema },
      }),
      // The form is a stream, which the handler reads and checks once the caller has been let in.
      attachValidation: true,
    },
    async (request) => {
      if (request.validationError?.validationContext === 'params') throw request.validationError;
      const { scope, params } = request;
      const target = await requireUploadTarget(scope, params.id);
      return scope.photoFiles.withIncoming(async (file) =>
        receivePhoto(scope, target, await readUploadForm(request, file), file),
      );
    },
  );

  const downloads = { original: '/photos/:id', thumbnail: '/photos/:id/thumbnail' };
  for (const size of ['original', 'thumbnail'] as const) {
    api.get(
      downloads[size],
      route('public', `Read a photo's ${size} through a signed link`, {
        params: byId,
        querystring: passSchema,
        produces: ['image/*'],
        response: { 200: z.unknown() },
      }),
      ({ params: { id }, query: pass }, reply) => sendPhoto(services, reply, { id, size, pass }),
    );
  }
};
