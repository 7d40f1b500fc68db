import * as domain from '@dispatch/domain';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

/** Records that many routes share are described once, under these names. */
const SHARED = {
  Error: domain.errorReplySchema,
  Order: domain.orderSchema,
  Photo: domain.photoSchema,
  Session: domain.sessionSchema,
  User: domain.userSchema,
};

export async function describeRoutes(api: FastifyInstance): Promise<void> {
  const schemaRegistry = z.registry<{ id?: string }>();
  for (const [id, schema] of Object.entries(SHARED)) schemaRegistry.add(schema, { id });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Container Service Dispatch', version: manifest.version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: createJsonSchemaTransform({ schemaRegistry }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}
