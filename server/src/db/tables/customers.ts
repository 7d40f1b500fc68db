import type { Flag } from './columns';

export interface CustomerTables {
  customers: {
    id: string;
    company_id: string;
    name: string;
    search_key: string;
    phone: string | null;
    email: string | null;
    archived: Flag;
  };
  sites: {
    id: string;
    company_id: string;
    customer_id: string;
    address: string;
    lat: number | null;
    lng: number | null;
    access_notes: string | null;
  };
  search_terms: {
    company_id: string;
    kind: 'customers' | 'containers';
    term: string;
    record_id: string;
  };
}
