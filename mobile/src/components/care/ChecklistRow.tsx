import { LIMITS, readAnswer, type ChecklistField } from '@home-nursing/domain';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { CheckRow, Chip, TextBox } from '@/src/components/form';
import { Notice } from '@/src/components/shared';
import { AppText, Column, Inline } from '@/src/design-system';
import { useHasSettled } from '@/src/hooks/useHasSettled';
import { care } from '@/src/i18n/wording/care';

import { describeProblem } from './answerText';
import { MeasurementRow } from './MeasurementRow';

const TYPING_PAUSE_MS = 1000;

type AnswerInputProps = ComponentProps<typeof MeasurementRow>;

function AnswerInput(props: AnswerInputProps): ReactElement {
  const { field, label, typed, onChange } = props;
  function choose(answer: unknown): void {
    // The keypad of the last number would otherwise go on covering the steps.
    Keyboard.dismiss();
    onChange(answer);
  }
  switch (field.type) {
    case 'step':
      return <CheckRow label={label} checked={typed === true} onChange={choose} />;
    case 'choice':
      return (
        <Column gap="sm">
          <AppText variant="strong">{label}</AppText>
          <Inline wrap gap="sm" role="radiogroup" aria-label={label}>
            {field.options?.map((option) => (
              <Chip
                key={option}
                label={option}
                selected={typed === option}
                onPress={() => choose(typed === option && !field.required ? null : option)}
              />
            ))}
          </Inline>
        </Column>
      );
    case 'text':
      return (
        <TextBox
          multiline
          label={label}
          maxLength={LIMITS.noteLength}
          value={String(typed ?? '')}
          onChangeText={onChange}
        />
      );
    default:
      return <MeasurementRow {...props} />;
  }
}

interface ChecklistRowProps extends Pick<AnswerInputProps, 'typed' | 'onChange' | 'linkKeypad'> {
  field: ChecklistField;
  /** She has tried to move on, so whatever is missing says so. */
  insist: boolean;
}

export function ChecklistRow({ insist, ...input }: ChecklistRowProps): ReactElement {
  const { field, typed } = input;
  const [hasFocus, setFocus] = useState(false);
  const hasPaused = useHasSettled(hasFocus && typed, TYPING_PAUSE_MS);
  const reading = readAnswer(field, typed);
  // On the way to 36.5, "3" is no mistake yet. On the way to 35.8, "35" is no alarm.
  const error =
    (reading.status === 'refused' && (!hasFocus || (insist && hasPaused)) && describeProblem(reading.problem)) ||
    (reading.status === 'empty' && insist && field.required && care.required);
  const isAlarming = reading.status === 'answered' && reading.alarming && (!hasFocus || hasPaused);
  return (
    <Column gap="xs">
      <AnswerInput
        {...input}
        label={field.required ? field.label : care.optional(field.label)}
        isMarked={Boolean(error) || isAlarming}
        onFocusChange={setFocus}
      />
      {error && (
        <AppText aria-live="polite" variant="label" color="danger">
          {error}
        </AppText>
      )}
      {isAlarming && <Notice tone="danger" text={care.alarming} />}
    </Column>
  );
}
