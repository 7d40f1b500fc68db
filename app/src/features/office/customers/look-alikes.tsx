import type { LookAlike, LookAlikeQuery } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/banner';
import { ChoiceRow } from '../../../components/choices';
import { useAfterTyping } from '../../../components/use-after-typing';
import { joinParts } from '../../../utils/format';
import { useLookAlikes } from './customers-api';

const REASONS: Record<LookAlike['alike_in'][number], string> = {
  name: 'Similar name',
  phone: 'Same phone',
  email: 'Same e-mail',
  address: 'Same address',
};

interface Props {
  typed: Required<LookAlikeQuery>;
  onUse: (customer: Pick<LookAlike, 'id' | 'alike_in'>) => void;
}

/** Warns that a new customer may be an old one, and offers them instead. */
export function LookAlikes({ typed, onUse }: Props): ReactElement | null {
  const customers = useLookAlikes({
    name: useAfterTyping(typed.name),
    phone: useAfterTyping(typed.phone),
    email: useAfterTyping(typed.email),
    address: useAfterTyping(typed.address),
  });
  if (customers.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title="This looks like an existing customer"
      message="Tap them to use them instead, or save if this is someone else."
    >
      <View>
        {customers.map(({ id, name, phone, site_address, archived, alike_in }) => (
          <ChoiceRow
            key={id}
            label={archived ? `${name} (archived)` : name}
            detail={joinParts(...alike_in.map((field) => REASONS[field]), phone, site_address)}
            onPress={() => onUse({ id, alike_in })}
          />
        ))}
      </View>
    </Banner>
  );
}
