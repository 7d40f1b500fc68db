import {
  completionErrors,
  orderFieldsSchema,
  orderTypeLabels,
  WORK_FIELDS,
  type OrderDetail,
  type Report,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { Banner } from '../../../../components/banner';
import { FormChips } from '../../../../components/chips';
import { ContainerTypeField } from '../../company/container-type-field';
import { PlaceFields } from '../../customers/place-fields';
import { ProofField, proofSchema } from './proof-field';
import { NumberFields, numbersSchema } from './work-fields';

/** What the office may have to supply, where a report lacks it. */
export const gapsSchema = numbersSchema.extend({
  ...orderFieldsSchema.pick({
    customer_id: true,
    site_id: true,
    type: true,
    container_type_id: true,
  }).shape,
  photos: proofSchema,
});
export type Gaps = z.output<typeof gapsSchema>;

interface GapFieldsProps {
  control: Control<z.input<typeof gapsSchema>, unknown, Gaps>;
  report: Report;
  order: OrderDetail;
}

/** An old report may lack its site or types, and one refused as incomplete a number or its photo. */
export function GapFields({ control, report, order }: GapFieldsProps): ReactElement {
  const type = useWatch({ control, name: 'type' });
  const lacks = type ? completionErrors(type, { ...report, photos: report.photo_ids }) : {};
  return (
    <>
      {WORK_FIELDS.some((field) => !report[field]) && (
        <Banner
          tone="info"
          message="The report does not say all that the driver was sent to do. Choose the rest."
        />
      )}
      {!report.site_id && (
        <PlaceFields control={control} customerField="customer_id" siteField="site_id" />
      )}
      {!report.type && (
        <FormChips control={control} name="type" label="Order type" labels={orderTypeLabels} />
      )}
      {!report.container_type_id && (
        <ContainerTypeField control={control} name="container_type_id" />
      )}
      {!!(lacks.placed_number ?? lacks.collected_number) && (
        <NumberFields control={control} type={type} />
      )}
      {report.photo_ids.length === 0 && (
        <ProofField control={control} name="photos" order={order} />
      )}
    </>
  );
}
