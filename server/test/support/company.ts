import {
  companyDay,
  isoTime,
  SLOTS_OF,
  type CompletionRequest,
  type Container,
  type ContainerType,
  type Customer,
  type NewContainer,
  type NewOrder,
  type Order,
  type OrderChanges,
  type OrderDetail,
  type Role,
  type SetupRequest,
  type Site,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { Client, jsonCall, succeeded, type Server } from './client';

export { uniqueJpeg } from './photos';

/** Everyone that these builders make has this password. */
export const PASSWORD = 'a long enough password';

export const uniqueEmail = (name = 'person') => `${name}.${randomUUID().slice(0, 13)}@example.com`;

export const tokenOf = (link: string) => new URL(link).searchParams.get('token')!;

/** A company with its admin and the common container types, made through the real routes. */
export async function newCompany(
  server: Server,
  fields: Partial<SetupRequest> = {},
): Promise<TestCompany> {
  const reply = await server.send(
    jsonCall('POST', '/auth/setup', {
      token: tokenOf(await server.setupLink()),
      company_name: 'Example Skips',
      time_zone: 'Europe/Berlin',
      name: 'Ada Admin',
      email: uniqueEmail('admin'),
      password: PASSWORD,
      ...fields,
    }),
  );
  const admin = new Client(server, succeeded(reply));
  return new TestCompany(server, admin, (await admin.get('/container-types')).items);
}

export class TestCompany {
  #usualSite?: Promise<Site>;

  constructor(
    readonly server: Server,
    readonly admin: Client,
    readonly types: ContainerType[],
  ) {}

  /** The type that containers and orders get unless they name another. */
  get type(): ContainerType {
    return this.types[0]!;
  }

  today(): string {
    return companyDay(this.server.now(), this.admin.session.company.time_zone);
  }

  /** Invited and signed in. The client's `session` holds the tokens. */
  async addMember(role: Role, name: string, email = uniqueEmail(role)): Promise<Client> {
    const { link } = await this.admin.post('/invitations', { email, role });
    const acceptance = { token: tokenOf(link), name, password: PASSWORD };
    const reply = await this.server.send(jsonCall('POST', '/auth/accept-invite', acceptance));
    return new Client(this.server, succeeded(reply));
  }

  addDriver(name = 'Dana Driver', email?: string): Promise<Client> {
    return this.addMember('driver', name, email);
  }

  addStaff(name = 'Sam Staff', email?: string): Promise<Client> {
    return this.addMember('staff', name, email);
  }

  /** A new customer with one site. The site carries the `customer_id`. */
  async addSite(name = 'Example Builders', address = '1 Sample Street, Exampleton'): Promise<Site> {
    const customer = await this.admin.post<Customer>('/customers', { name });
    return this.admin.post('/sites', { customer_id: customer.id, address });
  }

  addContainer(number: string, fields: Partial<NewContainer> = {}): Promise<Container> {
    return this.admin.post('/containers', { number, type_id: this.type.id, ...fields });
  }

  /** A delivery scheduled for today, at one shared site unless `site` is given. */
  async addOrder({ site, ...fields }: Partial<NewOrder> & { site?: Site } = {}): Promise<Order> {
    const { id, customer_id } = site ?? (await (this.#usualSite ??= this.addSite()));
    return this.admin.post('/orders', {
      status: 'scheduled',
      type: 'delivery',
      customer_id,
      site_id: id,
      container_type_id: this.type.id,
      date: this.today(),
      ...fields,
    });
  }

  /** The same, assigned to a driver. */
  addJob(driver: { id: string }, fields: Partial<NewOrder> & { site?: Site } = {}): Promise<Order> {
    return this.addOrder({ driver_id: driver.id, ...fields });
  }

  readOrder({ id }: { id: string }): Promise<OrderDetail> {
    return this.admin.get(`/orders/${id}`);
  }

  /** Edits the order at whatever version it has now. */
  async editOrder(order: { id: string }, changes: Omit<OrderChanges, 'version'>): Promise<Order> {
    const { version } = await this.readOrder(order);
    return this.admin.patch(`/orders/${order.id}`, { version, ...changes });
  }

  /** A body that completes the order now: one photo, and a made-up number in each slot it needs. */
  completionOf(order: Order, fields: Partial<CompletionRequest> = {}): CompletionRequest {
    const at = isoTime(this.server.now());
    const numbers = SLOTS_OF[order.type!].map((slot) => [
      `${slot}_number`,
      `${slot.slice(0, 1)}-${order.number}`,
    ]);
    return {
      action_id: randomUUID(),
      version: order.version,
      at,
      photos: [{ id: randomUUID(), taken_at: at }],
      ...Object.fromEntries(numbers),
      ...fields,
    };
  }
}
