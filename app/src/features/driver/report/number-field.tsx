import {
  ALREADY_HERE,
  containerStateLabels,
  containerWarningLabels,
  type Slot,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '../../../components/banner';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, QuietText } from '../../../components/card';
import { inputKinds } from '../../../components/input-kinds';
import { Pill } from '../../../components/pill';
import { TextField } from '../../../components/text-field';
import { space, touch } from '../../../components/theme';
import { joinParts } from '../../../utils/format';
import { SLOT_LABELS } from '../jobs/job-words';
import type { NumberCheck } from './use-number-checks';

const EXPECTED: Record<Slot, string> = { placed: 'In the yard', collected: 'At this site' };

interface NumberFieldProps {
  check: NumberCheck;
  value: string;
  error?: string;
  hint?: string;
  onChange: (typed: string) => void;
}

/** The verdict on a number stands right under it, where the keyboard can't cover it. */
export function NumberField({
  check,
  value,
  error,
  hint,
  onChange,
}: NumberFieldProps): ReactElement {
  const { slot, number, match, warnings, suggestions, isDoubted, confirm } = check;
  const doubts = [
    ...(check.isAlreadyHere ? [ALREADY_HERE] : []),
    ...warnings.map((warning) => containerWarningLabels[warning]),
  ].join(', and ');

  function settleOn(chosen: string): void {
    if (chosen === number) confirm();
    else onChange(chosen);
    Keyboard.dismiss();
  }

  const choice = (chosen: string, label = chosen): ReactElement => (
    <ActionButton
      key={label}
      label={label}
      large
      onPress={() => settleOn(chosen)}
      style={styles.suggestion}
    />
  );

  return (
    <Card testID={`${slot}-number`}>
      <TextField
        label={SLOT_LABELS[slot]}
        value={value}
        error={error}
        hint={number ? undefined : hint}
        onChangeText={onChange}
        {...inputKinds.containerNumber}
        autoComplete="off"
        returnKeyType="done"
        style={styles.number}
      />
      {!!doubts && !error && (
        <Banner
          tone="warning"
          message={`${number}: ${doubts}.${isDoubted ? '' : ' You can still use it.'}`}
        />
      )}
      {match && !doubts && !error && (
        <Pill
          tone="success"
          icon="check"
          label={joinParts(
            value !== number && number,
            match.type_name,
            containerStateLabels[match.state],
          )}
        />
      )}
      {suggestions.length > 0 && (
        <>
          <QuietText>{number ? 'Similar numbers' : EXPECTED[slot]}</QuietText>
          <ButtonRow>{suggestions.map((container) => choice(container.number))}</ButtonRow>
        </>
      )}
      {isDoubted && choice(number, `Use ${number} anyway`)}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minHeight: touch.main + space.s, fontSize: 28, fontWeight: '700' },
  suggestion: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.s },
});
