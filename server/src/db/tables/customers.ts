import type { Flag } from './columns';

export interface CustomerTables {
  customers: {
    id: string;
    company_id: string;
    name: string;
    search_key: string;
    search_text: string;
    phone: string | null;
    email: string | null;
    archived: Flag;
  };
  sites: {
    id: string;
    company_id: string;
    customer_id: string;
    address: string;
    search_text: string;
    lat: number | null;
    lng: number | null;
    access_notes: string | null;
  };
}
