import { limits, messages, type OrderDetail, type Photo } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { z } from 'zod';
import { ActionButton, ButtonRow } from '../../../../components/buttons';
import { Icon } from '../../../../components/icon';
import { FieldFrame, type Bound } from '../../../../components/text-field';
import { radius, space, thumbnail, useAppTheme } from '../../../../components/theme';
import { useAccount } from '../../../account/use-account';
import { loosePhotos, useAddPhotos } from './use-add-photos';

export const proofSchema = z
  .array(z.object({ id: z.string(), taken_at: z.string() }))
  .max(limits.photosPerReport, messages.tooManyPhotos);

/**
 * The photos of an entry by the office. They are added to the order as they are picked, so an
 * entry never waits for one, and any that the order already has can be ticked too.
 */
export function ProofField<Values extends FieldValues>({
  order,
  ...bound
}: Bound<Values> & { order: OrderDetail }): ReactElement {
  const { field, fieldState } = useController(bound);
  const chosen: z.input<typeof proofSchema> = field.value;
  const choose = (photos: Photo[]): void =>
    field.onChange([...chosen, ...photos.map(({ id, taken_at }) => ({ id, taken_at }))]);
  const { add, busy, complaint } = useAddPhotos(order.id, choose);
  const { serverUrl } = useAccount();
  const { tones } = useAppTheme();
  const photos = loosePhotos(order).filter(({ uploaded }) => uploaded);

  return (
    <FieldFrame label="Photo of the site or the ticket" error={fieldState.error?.message}>
      <ButtonRow>
        {photos.map((photo, index) => {
          const others = chosen.filter(({ id }) => id !== photo.id);
          const isChosen = others.length < chosen.length;
          const { fill, text } = isChosen ? tones.accent : tones.neutral;
          return (
            <TouchableRipple
              key={photo.id}
              role="checkbox"
              aria-checked={isChosen}
              aria-label={`Use photo ${index + 1}`}
              borderless
              style={styles.tile}
              onPress={() => (isChosen ? field.onChange(others) : choose([photo]))}
            >
              <>
                <Image source={{ uri: `${serverUrl}${photo.thumbnail_url}` }} style={thumbnail} />
                <View style={[styles.tick, { backgroundColor: fill }]}>
                  <Icon name={isChosen ? 'check-bold' : 'checkbox-blank-outline'} color={text} />
                </View>
              </>
            </TouchableRipple>
          );
        })}
      </ButtonRow>
      <ActionButton label="Add photo" icon="image-plus" busy={busy} onPress={add} />
      {complaint}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: { ...thumbnail, borderRadius: radius.control, overflow: 'hidden' },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 2,
    borderRadius: space.xs,
  },
});
