import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { MainButton, type ButtonProps } from '../../../components/buttons';
import { Screen } from '../../../components/screen';
import { FieldError } from '../../../components/text-field';
import { space } from '../../../components/theme';
import type { ReportFormState } from './use-report-form';

export interface ReportPart {
  /** The key of its error, if it can have one. */
  field: string;
  /** What the list of missing things calls it. */
  name?: string;
  /** Its error is then about what was entered, and not about something missing. */
  isFilled?: boolean;
  content: ReactNode;
}

interface ReportFrameProps {
  title: string;
  report: ReportFormState;
  send: Pick<ButtonProps, 'label' | 'icon'>;
  parts: ReportPart[];
}

function PartList({ label, parts }: { label: string; parts: ReportPart[] }): ReactElement | null {
  if (parts.length === 0) return null;
  return <FieldError message={`${label}: ${parts.map(({ name }) => name).join(', ')}`} />;
}

/** Its button is never greyed out: a tap names all that is missing, and scrolls to the first. */
export function ReportFrame({ title, report, send, parts }: ReportFrameProps): ReactElement {
  const { form, errors, notSaved, refusals, sending, submit } = report;
  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);
  const places = useRef(new Map<string, View | null>());
  const faulty = parts.filter(({ field }) => errors[field]);

  const showFirstFault = useEffectEvent(() => {
    // With no fault, it was a photo that failed while the tap waited for it.
    const place = places.current.get(faulty[0]?.field ?? 'photos');
    if (!column.current) return;
    place?.measureLayout(column.current, (_x, y) => scroller.current?.scrollTo({ y }));
  });
  useEffect(() => {
    if (refusals > 0) showFirstFault();
  }, [refusals]);

  const footer = (
    <>
      {notSaved !== null && <Banner tone="danger" title="Not saved" message={notSaved} />}
      <PartList label="Still needed" parts={faulty.filter(({ isFilled }) => !isFilled)} />
      <PartList label="Check" parts={faulty.filter(({ isFilled }) => isFilled)} />
      <MainButton {...send} busy={sending} onPress={submit} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {(scroll) => (
        <ScrollView {...scroll} ref={scroller}>
          <View ref={column} collapsable={false} style={styles.column}>
            {form.photo_missed && (
              <Banner
                tone="warning"
                icon="camera-outline"
                title="The photo did not arrive"
                message="The app was restarted while the camera was open. Take the photo again. All else is as you left it."
              />
            )}
            {parts.map(
              ({ field, content }) =>
                !!content && (
                  <View
                    key={field}
                    ref={(place) => void places.current.set(field, place)}
                    collapsable={false}
                  >
                    {content}
                  </View>
                ),
            )}
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { gap: space.m } });
