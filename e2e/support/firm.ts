import { addDays, type Container, type Order, type OrderType, type Site } from '@dispatch/domain';
import type { Client } from '../../server/test/support/client';
import type { TestCompany } from '../../server/test/support/company';
import { test as base } from './fixtures';

export interface Firm {
  drivers: Client[];
  /** One for each of the 400 customers. */
  sites: (Site & { customer_name: string; phone: string })[];
  /** The first 130 stand at the first 130 sites, since 0 to 39 days. The others are in the yard. */
  containers: Container[];
  /** Today's 60, ten for each driver in turn. None is at the first 20 sites. */
  jobs: Order[];
}

const list = (names: string) => names.split(', ');
const DRIVERS = list('Dana Driver, Eli Hauler, Fay Winch, Gus Tipper, Hana Chain, Ivo Loader');
const SURNAMES = list(
  "Ashby, Brook, Calder, Dunmore, Eastwick, Farrow, Glover, Hale, Inskip, Jessop, Kemble, Lark, Müller, Norcott, O'Dell, Pike, Quill, Rowntree, Sayer, Thorne",
);
const TRADES = list(
  'Builders, Roofing, Landscapes, Demolition, Joinery, Estates, & Sons, Paving, Kitchens, Lofts, Plastering, Farms, Garage, Drainage, Fencing, Interiors, Lettings, Scaffolding, Tiling, Windows',
);
const STREETS = list(
  'Sample Street, Mill Lane, Quarry Road, Orchard Close, Station Approach, Kiln Way, Ferry Walk, Tannery Row, Beacon Hill, Weavers Court, Old Foundry Yard',
);
const TOWNS = list('Exampleton, Nether Sample, Testbury');
const WORK = list('delivery, pickup, exchange, delivery, pickup, empty_return') as OrderType[];
const WINDOWS = [['07:00', '10:00'], ['08:00', '12:00'], [], ['12:00', '16:00'], []];
const MATERIALS = list('Mixed waste, Rubble, Timber, Green waste');

const nth = <Item>(items: Item[], index: number) => items[index % items.length]!;

async function times<Item>(count: number, make: (index: number) => Promise<Item>) {
  const items: Item[] = [];
  for (let index = 0; index < count; index++) items.push(await make(index));
  return items;
}

/** A six-truck firm, made through the real routes, and the same every time. */
export async function buildFirm(company: TestCompany, { assigned = true } = {}): Promise<Firm> {
  const { admin, types } = company;
  const drivers = await times(DRIVERS.length, (index) => company.addDriver(DRIVERS[index]));

  const sites = await times(400, async (index) => {
    const name = `${nth(SURNAMES, index)} ${nth(TRADES, index + Math.floor(index / 20))}`;
    const phone = `${index % 2 ? '0' : '+44 '}7700 900${String(index).padStart(3, '0')}`;
    const address = `${1 + (index % 97)} ${nth(STREETS, index)}, ${nth(TOWNS, index)}`;
    const { id } = await admin.post('/customers', { name, phone });
    const site = await admin.post<Site>('/sites', { customer_id: id, address });
    return { ...site, customer_name: name, phone };
  });

  const containers = await times(300, (index) => {
    const type = nth(types, index);
    const serial = String(1 + Math.floor(index / types.length)).padStart(3, '0');
    const standing = index < 130 && {
      current_site_id: sites[index]!.id,
      on_site_since: addDays(company.today(), -((index * 7) % 40)),
    };
    const number = `${type.volume_m3 > 12 ? 'R' : 'S'}${type.volume_m3}-${serial}`;
    return company.addContainer(number, { type_id: type.id, ...standing });
  });

  const jobs = await times(60, (index) => {
    const type = nth(WORK, index);
    const place = index + (type === 'delivery' ? 200 : 20);
    const [window_start, window_end] = nth(WINDOWS, Math.floor((index % 10) / 2));
    return company.addOrder({
      site: sites[place],
      type,
      container_type_id: nth(types, place).id,
      material: nth(MATERIALS, index),
      window_start,
      window_end,
      driver_id: assigned ? drivers[Math.floor(index / 10)]!.id : null,
    });
  });
  return { drivers, sites, containers, jobs };
}

export const test = base.extend<{ firm: Firm }>({
  firm: async ({ company }, provide) => provide(await buildFirm(company)),
});
