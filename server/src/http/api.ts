import { errorReplySchema, fields, type Role } from '@dispatch/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchema,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Scope } from '../services/scope';
import type { Services } from '../services/services';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const ROLES_WITH_ACCESS = {
  'signed-in': ['admin', 'staff', 'driver'],
  office: ['admin', 'staff'],
  admin: ['admin'],
  driver: ['driver'],
} satisfies Record<string, Role[]>;

export type Access = keyof typeof ROLES_WITH_ACCESS | 'public';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    successStatus?: number;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    scope: Scope;
  }
}

interface RouteSchema extends FastifySchema {
  /** Replies by their status. The lowest is the one that means success. */
  response: Record<number, unknown>;
}

/** Says who may call a route and what it takes and gives. The OpenAPI document is made from this. */
export function route<Schema extends RouteSchema>(
  access: Access,
  summary: string,
  schema: Schema,
): { config: { access: Access; successStatus: number }; schema: Schema } {
  return {
    config: { access, successStatus: Number(Object.keys(schema.response)[0]) },
    schema: {
      ...schema,
      summary,
      description: `Access: ${access}.`,
      security: access === 'public' ? [] : [{ accessToken: [] }],
      response: { ...schema.response, default: errorReplySchema },
    },
  };
}

export const byId = z.object({ id: fields.id });

export const noContent = { 204: z.void() };

/** The routes of one feature. */
export type Routes = (api: Api, options: { services: Services }) => Promise<void>;
