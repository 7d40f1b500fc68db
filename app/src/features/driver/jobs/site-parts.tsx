import type { Job } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { space } from '../../../components/theme';
import { toast } from '../../../components/toasts';
import { openInMaps } from '../../../services/maps';
import { dialLink } from '../../../utils/dial-link';

interface NoteProps {
  label: string;
  text: string | null;
  lines?: number;
}

export function Note({ label, text, lines }: NoteProps): ReactElement | null {
  if (!text) return null;
  return (
    <View>
      <QuietText>{label}</QuietText>
      <Text variant="bodyLarge" numberOfLines={lines} selectable={!lines}>
        {text}
      </Text>
    </View>
  );
}

/** Enough for an instruction. An essay would push the card's buttons off the screen. */
const LINES_ON_A_CARD = 3;

/** What the office wrote. It is `brief` on a card that leads to the whole text. */
export function SiteNotes({ job, brief }: { job: Job; brief?: boolean }): ReactElement {
  const lines = brief ? LINES_ON_A_CARD : undefined;
  return (
    <>
      <Note label="Access" text={job.access_notes} lines={lines} />
      <Note label="Notes" text={job.notes} lines={lines} />
    </>
  );
}

export function SiteButtons({ job }: { job: Job }): ReactElement {
  const { customer_phone: phone } = job;
  const link = phone && dialLink(phone);
  return (
    <ButtonRow>
      <ActionButton
        label="Open in maps"
        icon="map-marker-outline"
        onPress={() =>
          openInMaps(job.site_address).catch(() => toast.failed('This device has no maps app'))
        }
        style={styles.button}
      />
      {!!link && (
        <ActionButton
          label="Call"
          aria-label={`Call ${phone}`}
          icon="phone-outline"
          onPress={() =>
            Linking.openURL(link).catch(() => toast.failed("This device can't make calls"))
          }
          style={styles.button}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.m } });
