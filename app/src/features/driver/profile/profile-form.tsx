import { userChangesSchema, userSchema } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { FormFailure, useCheckedForm } from '../../../components/form';
import { inputKinds } from '../../../components/input-kinds';
import { FormText } from '../../../components/text-field';
import { toast } from '../../../components/toasts';
import { currentConnection } from '../../../services/account';
import { joinParts } from '../../../utils/format';
import { useSignedIn } from '../../account/use-account';

const profileSchema = userChangesSchema.pick({ name: true, phone: true });

export function ProfileForm(): ReactElement {
  const { user, company } = useSignedIn();
  const { control, formState, save, reset } = useCheckedForm(profileSchema, {
    name: user.name,
    phone: user.phone ?? '',
  });

  const submit = (): Promise<void> =>
    save(async (body) => {
      const connection = currentConnection();
      const url = `/users/${user.id}`;
      const saved = await connection.call({ method: 'PATCH', url, body, expect: userSchema });
      reset({ name: saved.name, phone: saved.phone ?? '' });
      toast.done('Profile saved');
      void connection.checkIn();
    });

  return (
    <Card title={user.name} subtitle={joinParts(user.email, company.name)}>
      <FormText control={control} {...inputKinds.name} name="name" label="Name" />
      <FormText control={control} {...inputKinds.phone} name="phone" label="Phone" />
      <FormFailure control={control} />
      {formState.isDirty && (
        <ActionButton
          label="Save"
          look="accent"
          large
          busy={formState.isSubmitting}
          onPress={submit}
        />
      )}
    </Card>
  );
}
