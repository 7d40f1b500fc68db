import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { Banner } from '../../../components/banner';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, QuietText } from '../../../components/card';
import { Dialog } from '../../../components/dialog';
import { SettingsLink } from '../../../components/settings-link';
import { FieldError } from '../../../components/text-field';
import { radius, space, thumbnail } from '../../../components/theme';
import { toastIfFails } from '../../../components/toasts';
import { countOf } from '../../../utils/format';
import { StoredPhoto } from './stored-photo';
import type { ReportFormState } from './use-report-form';

interface PhotoFieldProps {
  title: string;
  report: ReportFormState;
}

export function PhotoField({ title, report }: PhotoFieldProps): ReactElement {
  const { photos } = report.form;
  const { room, preparing, trouble, pick, remove } = report.photos;
  const [openId, setOpenId] = useState<string | null>(null);
  const close = (): void => setOpenId(null);
  const count = <QuietText>{`${photos.length} of up to ${photos.length + room}`}</QuietText>;

  return (
    <Card title={title} corner={photos.length > 0 && count}>
      {photos.length + preparing > 0 && (
        <View style={styles.grid}>
          {photos.map(({ id }, index) => (
            <TouchableRipple
              key={id}
              role="button"
              aria-label={`Open photo ${index + 1}`}
              borderless
              onPress={() => setOpenId(id)}
              style={styles.tile}
            >
              <StoredPhoto id={id} label={`Photo ${index + 1}`} style={styles.tile} />
            </TouchableRipple>
          ))}
          {preparing > 0 && <ActivityIndicator aria-label="Preparing photo" style={styles.tile} />}
        </View>
      )}
      <ButtonRow>
        <ActionButton
          label="Camera"
          icon="camera-outline"
          large
          onPress={() => pick('camera')}
          style={styles.source}
        />
        <ActionButton
          label="Gallery"
          icon="image-multiple-outline"
          large
          onPress={() => pick('gallery')}
          style={styles.source}
        />
      </ButtonRow>
      {!!report.errors.photos && <FieldError message={report.errors.photos} />}
      {trouble && (
        <Banner
          tone="danger"
          title={trouble.lost > 0 ? `${countOf(trouble.lost, 'photo')} not added` : undefined}
          message={trouble.reasons.join('\n')}
        >
          {trouble.cameraDenied && <SettingsLink />}
        </Banner>
      )}
      {openId !== null && (
        <Dialog
          title="Photo"
          onClose={close}
          actions={
            <>
              <ActionButton
                label="Remove"
                look="danger"
                large
                onPress={() => toastIfFails(remove(openId).finally(close))}
              />
              <ActionButton label="Keep" large onPress={close} />
            </>
          }
        >
          <StoredPhoto id={openId} label="The whole photo" whole style={styles.whole} />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: { ...thumbnail, borderRadius: radius.control },
  source: { flexGrow: 1 },
  whole: { width: '100%', aspectRatio: 1 },
});
