import type { FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';

/** Requests are read, and replies written, through the schemas that the app uses too. */
export function enforceSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<ZodType>(({ schema }) => (data) => {
    const { data: value, error } = schema.safeParse(data);
    return error ? { error: new Error('Invalid request', { cause: error }) } : { value };
  });

  // Parsing drops whatever the schema does not name, so a column cannot leak by accident.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );

  app.addHook('preHandler', (request, reply, done) => {
    void reply.code(request.routeOptions.config.successStatus ?? 200);
    done();
  });
}
