import {
  fieldErrorsOf,
  newCustomerSchema,
  newSiteSchema,
  type FieldErrors,
} from '@dispatch/domain';
import { z } from 'zod';
import type { TableRow } from '../reading/rows';
import { addressOf } from './same-text';

const { name, phone, email } = newCustomerSchema.shape;
const { address, access_notes } = newSiteSchema.shape;

const archived = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'x'],
  falsy: ['no', 'n', 'false', '0'],
  error: 'Enter Yes or No',
});

/** The rules of the customer's and the site's forms. What is left out stays as it is. */
const customerRowSchema = z
  .object({
    row: z.number(),
    customer: name,
    phone,
    email,
    archived: archived.optional(),
    address: address.optional(),
    access_notes,
  })
  .refine((row) => row.address || !row.access_notes, {
    path: ['address'],
    error: 'Enter the address that the access notes are for',
  });
export type CustomerRow = z.infer<typeof customerRowSchema>;

export function readCustomerRow(row: TableRow): { entry?: CustomerRow; errors: FieldErrors } {
  const { data, error } = customerRowSchema.safeParse({ ...row, address: addressOf(row) });
  return { entry: data, errors: fieldErrorsOf(error?.issues ?? []) };
}
