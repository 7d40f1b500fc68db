import {
  containerStateLabels,
  containerWarningLabels,
  tidyContainerNumber,
  type Slot,
} from '@dispatch/domain';
import { adviseOnNumber, type KnownContainer, type Job } from '@dispatch/sync';
import { useMemo, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '../../../components/banner';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, QuietText } from '../../../components/card';
import { inputKinds } from '../../../components/input-kinds';
import { Pill } from '../../../components/pill';
import { TextField } from '../../../components/text-field';
import { space, touch } from '../../../components/theme';
import { SLOT_LABELS } from '../jobs/job-words';
import { useStock } from '../workday/use-workday';

const EXPECTED: Record<Slot, string> = { placed: 'In the yard', collected: 'At this site' };

interface NumberFieldProps {
  job: Job;
  slot: Slot;
  value: string;
  error?: string;
  onChange: (typed: string) => void;
}

export function NumberField({ job, slot, value, error, onChange }: NumberFieldProps): ReactElement {
  const stock = useStock();
  const { match, warnings, suggestions } = useMemo(
    () => adviseOnNumber(stock, job, slot, value),
    [stock, job, slot, value],
  );
  const number = tidyContainerNumber(value);
  const doubts = warnings.map((warning) => containerWarningLabels[warning]).join(', and ');

  function choose(container: KnownContainer): void {
    onChange(container.number);
    Keyboard.dismiss();
  }

  return (
    <Card testID={`${slot}-number`}>
      <TextField
        label={SLOT_LABELS[slot]}
        value={value}
        error={error}
        onChangeText={onChange}
        {...inputKinds.containerNumber}
        autoComplete="off"
        returnKeyType="done"
        style={styles.number}
      />
      {suggestions.length > 0 && (
        <>
          <QuietText>{number ? 'Similar numbers' : EXPECTED[slot]}</QuietText>
          <ButtonRow>
            {suggestions.map((container) => (
              <ActionButton
                key={container.number}
                label={container.number}
                large
                onPress={() => choose(container)}
                style={styles.suggestion}
              />
            ))}
          </ButtonRow>
        </>
      )}
      {!!doubts && !error && (
        <Banner tone="warning" message={`${number}: ${doubts}. You can still use it.`} />
      )}
      {match && !doubts && !error && (
        <Pill
          tone="success"
          icon="check"
          label={`${match.type_name} · ${containerStateLabels[match.state]}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { height: touch.main + space.s, fontSize: 28, fontWeight: '700' },
  suggestion: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.s },
});
