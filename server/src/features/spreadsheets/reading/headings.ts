import {
  IMPORT_FIELDS,
  importFieldLabels,
  importLimits,
  numberKey,
  type ImportField,
  type ImportKind,
} from '@dispatch/domain';
import { cellText, isFilled, type Cell } from './sheet';

/** Beside each field's own label. Where a file has two of them, the earlier one is taken. */
const USUAL_HEADINGS: Record<ImportField, string> = {
  customer:
    'Customer name, Client, Client name, Company, Company name, Business name, Account name, Name, Full name, Kunde, Kundenname, Firma',
  phone:
    'Phone number, Phone no, Telephone, Telephone number, Tel, Tel no, Contact number, Telefon, Mobile, Mobile number, Mobile phone, Cell',
  email: 'E-mail address, Mail',
  address:
    'Site address, Delivery address, Street, Street address, Address 1, Address line 1, Site, Current site, Location, Adresse, Anschrift, Straße, Standort',
  postcode: 'Postal code, Zip, Zip code, PLZ',
  town: 'City, Town/City, Ort, Stadt',
  access_notes: 'Access, Site notes, Directions, Delivery instructions, Zufahrt',
  archived: 'Inactive',
  number:
    'Container number, Container no, Container ID, Skip number, Skip no, Skip ID, Bin number, Bin no, Asset number, Containernummer, Container Nr, No, Nr, Nummer, Container, Skip, Bin, ID',
  type: 'Container type, Skip type, Size, Container size, Skip size, Typ, Größe',
  state: 'Status, Zustand',
  on_site_since:
    'Standing since, Since, On hire since, Delivered, Delivered on, Delivery date, Date out, Placed, Placed on, Seit',
};

/** Columns that join the street, in the order in which the file has them. */
const ADDRESS_PARTS = keysOf('House number, House no, Hausnummer, Address 2, Address line 2');

function keysOf(headings: string): string[] {
  return headings.split(',').map(numberKey);
}

const headingKeys = new Map(
  Object.entries(USUAL_HEADINGS).map(([field, usual]) => [
    field,
    keysOf(`${importFieldLabels[field as ImportField]}, ${usual}`),
  ]),
);

/** The field that each column holds, going by its heading. */
export function matchHeadings(kind: ImportKind, headings: Cell[]): (ImportField | null)[] {
  const keys = headings.map((heading) => numberKey(cellText(heading)));
  const fields = keys.map((key): ImportField | null =>
    ADDRESS_PARTS.includes(key) ? 'address' : null,
  );
  for (const field of IMPORT_FIELDS[kind]) {
    const best = headingKeys.get(field)?.find((key) => keys.includes(key));
    if (best) fields[keys.indexOf(best)] = field;
  }
  return fields;
}

export interface Header {
  index: number;
  /** Known headings count most. Among rows with as many, one that fills several columns wins. */
  rating: number;
  /** Whether it is surely no record, in which a word like "Mobile" may stand by chance. */
  isKnown: boolean;
}

/** The row of headings, below whatever title the file has. */
export function findHeader(kind: ImportKind, rows: Cell[][]): Header {
  const ratings = rows.slice(0, importLimits.headingRow).map((row) => {
    const known = matchHeadings(kind, row).filter(Boolean).length;
    return known * 10 + Math.min(row.filter(isFilled).length, 3);
  });
  const rating = Math.max(0, ...ratings);
  const index = Math.max(0, ratings.indexOf(rating));
  const known = matchHeadings(kind, rows[index] ?? []).filter(Boolean);
  return { index, rating, isKnown: known.length > 1 || known[0] === IMPORT_FIELDS[kind][0] };
}
