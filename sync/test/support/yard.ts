import { createHash } from 'node:crypto';
import { newCompany, TestCompany } from '../../../server/test/support/company';
import { startStandIn } from '../../../server/test/support/stand-in';
import { Timeline } from './timeline';

const MORNING = Date.parse('2027-03-10T06:00:00Z');

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A company as its office sees it. */
class Yard extends TestCompany {
  timeZone = this.admin.session.company.time_zone;
  sites = [];

  addOrder(fields) {
    return super.addOrder({ site: this.sites[0], ...fields });
  }

  moveOrder(order, { id, customer_id }) {
    return this.editOrder(order, { site_id: id, customer_id });
  }

  /** Accepts a refused report, corrects a completion or records one. */
  async record(order, fields) {
    const { version } = await this.readOrder(order);
    const body = { action_id: crypto.randomUUID(), version, ...fields };
    return (await this.admin.post(`/orders/${order.id}/record`, body)).order;
  }

  async container(number) {
    const { items } = await this.admin.get(`/containers?q=${number}`);
    return items.find((container) => container.number === number);
  }

  /** The hash of each photo that the office can open, by its id. */
  async photoHashes(order) {
    const { photos } = await this.readOrder(order);
    const download = async ({ id, url }) => [
      id,
      hashOf((await this.server.send({ method: 'GET', url })).bytes),
    ];
    return new Map(await Promise.all(photos.filter(({ uploaded }) => uploaded).map(download)));
  }

  /** The same hashes, in the order in which the reports declared them. */
  async photosOf(order) {
    const hashes = await this.photoHashes(order);
    const declared = (await this.readOrder(order)).reports.flatMap(({ photo_ids }) => photo_ids);
    return [...new Set([...declared, ...hashes.keys()])].flatMap((id) => hashes.get(id) ?? []);
  }
}

/** The real server, on the virtual time of its newest company. */
export async function startWorld() {
  let timeline = new Timeline(MORNING);
  const server = await startStandIn({ now: () => timeline.now });
  return {
    app: server.app,
    close: () => server.close(),
    async newYard() {
      timeline = new Timeline(MORNING);
      const { admin, types } = await newCompany(server);
      const yard = new Yard(server, admin, types);
      for (const street of ['1 Sample Street', '2 Invented Lane', '3 Fiction Road']) {
        yard.sites.push(await yard.addSite('Example Builders', street));
      }
      return { yard, timeline };
    },
  };
}
