import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../../components/banner';
import { ActionButton } from '../../../../components/buttons';
import { Card } from '../../../../components/card';
import { OrderAdvice } from '../../containers/order-advice';
import { SiteContainers } from '../../containers/site-containers';
import { useCustomer } from '../../customers/customers-api';
import { PlaceFields } from '../../customers/place-fields';
import { ClashNote } from './clash-note';
import type { OrderForm } from './use-order-form';

interface Props {
  editor: OrderForm;
}

/** The customer and site, and what stands there. A tap on a container fills the order in. */
export function PlaceCards({ editor }: Props): ReactElement {
  const { form, saved, fillIn } = editor;
  const { control } = form;
  const [customerId, siteId, type, expectedId] = useWatch({
    control,
    name: ['customer_id', 'site_id', 'type', 'expected_container_id'],
  });
  const isArchived = useCustomer(customerId).data?.archived;
  const expectNone = (): void => fillIn({ expected_container_id: null });
  const expected = type === 'delivery' ? null : (expectedId ?? null);
  return (
    <>
      <Card title="Where">
        <PlaceFields
          control={control}
          customerField="customer_id"
          siteField="site_id"
          onPlaceChange={expectNone}
        />
        <ClashNote editor={editor} part="place" />
        {isArchived && (
          <Banner
            tone="warning"
            message="This customer is archived. Restore them under Customers to schedule new work."
          />
        )}
      </Card>
      {!!siteId && (
        <Card
          title="At this site"
          actions={
            !!expected && (
              <ActionButton
                label="Expect no particular container"
                look="plain"
                onPress={expectNone}
              />
            )
          }
        >
          <SiteContainers
            siteId={siteId}
            expectedId={expected}
            chosenType={type}
            exceptOrderId={saved?.id}
            onChoose={({ id, type_id }, type) =>
              fillIn({ type, container_type_id: type_id, expected_container_id: id })
            }
          />
        </Card>
      )}
    </>
  );
}

/** The stock for the chosen day, and whatever speaks against the order as it stands in the form. */
export function Advice({ editor }: Props): ReactElement {
  const [site_id, type, container_type_id, date, expected_container_id] = useWatch({
    control: editor.form.control,
    name: ['site_id', 'type', 'container_type_id', 'date', 'expected_container_id'],
  });
  const order = { site_id, type, container_type_id, date, expected_container_id };
  return <OrderAdvice order={{ ...order, id: editor.saved?.id }} />;
}
