import { isoTime } from '@dispatch/domain';
import { jsonCall, succeeded, type Call, type Client, type Method } from './client';
import { newCompany } from './company';
import type { StandIn } from './stand-in';

export interface Example {
  body?: object;
  call: Call;
}

const AREAS = Object.values(import.meta.glob('./routes/*.ts', { eager: true }));

export const STATUS_BY_CALLER = Object.assign({}, ...AREAS.map(({ statuses }) => statuses));

/** A company in which every route has something to act on, and a good request for each route. */
export async function exampleRequests(server: StandIn) {
  const company = await newCompany(server);
  const driver: Client = await company.addDriver();
  const at = isoTime(server.now());
  const job = await company.addJob(driver);

  const examples: Record<string, Example> = {};
  function add(route: string, body?: object, id = '', query = '') {
    const [method, path] = route.split(' ') as [Method, string];
    examples[route] = { body, call: jsonCall(method, path.replace('{id}', id) + query, body) };
  }
  function addRecord(list: string, id: string, fields: object) {
    add(`GET ${list}`);
    add(`POST ${list}`, fields);
    add(`GET ${list}/{id}`, undefined, id);
    add(`PATCH ${list}/{id}`, fields, id);
    add(`DELETE ${list}/{id}`, undefined, id);
  }

  for (const { addExamples } of AREAS) {
    await addExamples({ server, company, driver, job, at, examples, add, addRecord });
  }
  return { company, driver, examples };
}

/** As "METHOD /path", from the server's own OpenAPI document. */
export async function routesOf(server: StandIn): Promise<string[]> {
  const { paths } = succeeded(await server.send(jsonCall('GET', '/openapi.json')));
  return Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}
