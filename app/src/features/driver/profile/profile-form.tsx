import { userChangesSchema, userSchema } from '@dispatch/domain';
import { useEffect, type ReactElement } from 'react';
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
  const { name } = user;
  const phone = user.phone ?? '';
  const { control, formState, save, reset } = useCheckedForm(profileSchema, { name, phone });
  const { isDirty, isSubmitting, dirtyFields } = formState;

  // The office, or the driver on another phone, may change them while this screen is open.
  useEffect(() => reset({ name, phone }, { keepDirtyValues: true }), [reset, name, phone]);

  const submit = (): Promise<void> =>
    save(async (typed) => {
      const body = {
        ...(dirtyFields.name && { name: typed.name }),
        ...(dirtyFields.phone && { phone: typed.phone }),
      };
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
      {isDirty && (
        <ActionButton label="Save" look="accent" large busy={isSubmitting} onPress={submit} />
      )}
    </Card>
  );
}
