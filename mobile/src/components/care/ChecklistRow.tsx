import { LIMITS, readAnswer, type ChecklistField } from '@home-nursing/domain';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { CheckRow, Chip, TextBox } from '@/src/components/form';
import { Notice } from '@/src/components/shared';
import { AppText, Column, Inline, sizes } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';

import { describeProblem, unitOf } from './answerText';

/** What makes a number box hand over to the next one. */
export type KeypadLink = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> & {
  ref: Ref<TextInput>;
};

export const PRESSURES = ['systolic', 'diastolic'] as const;

interface ChecklistRowProps {
  field: ChecklistField;
  typed: unknown;
  onChange: (typed: unknown) => void;
  /** She has tried to move on, so whatever is missing or wrong says so. */
  insist: boolean;
  linkKeypad: (field: ChecklistField, part?: string) => KeypadLink;
}

type AnswerInputProps = Omit<ChecklistRowProps, 'insist'> & { onTyping: (isTyping: boolean) => void };

function AnswerInput({ field, typed, onChange, linkKeypad, onTyping }: AnswerInputProps): ReactElement {
  const label = field.required ? field.label : care.optional(field.label);
  const unit = unitOf(field);
  const withUnit = unit ? `${label} · ${unit}` : label;
  const keypad = {
    inputMode: 'decimal',
    autoComplete: 'off',
    onFocus: () => onTyping(true),
    onBlur: () => onTyping(false),
  } as const;
  switch (field.type) {
    case 'step':
      return <CheckRow label={label} checked={typed === true} onChange={onChange} />;
    case 'choice':
      return (
        <Column gap="xs">
          <AppText variant="label">{label}</AppText>
          <Inline wrap gap="sm" role="radiogroup" aria-label={label}>
            {field.options?.map((option) => (
              <Chip
                key={option}
                label={option}
                selected={typed === option}
                onPress={() => onChange(typed === option && !field.required ? null : option)}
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
    case 'bloodPressure': {
      const pair = (typed ?? {}) as Record<string, unknown>;
      return (
        <Column gap="xs">
          <AppText variant="label">{withUnit}</AppText>
          <Inline wrap>
            {PRESSURES.map((part) => (
              <Column key={part} style={styles.pressure}>
                <TextBox
                  {...keypad}
                  {...linkKeypad(field, part)}
                  label={care[part]}
                  value={String(pair[part] ?? '')}
                  onChangeText={(text) => onChange({ ...pair, [part]: text })}
                />
              </Column>
            ))}
          </Inline>
        </Column>
      );
    }
    default:
      return (
        <TextBox
          {...keypad}
          {...linkKeypad(field)}
          label={withUnit}
          value={String(typed ?? '')}
          onChangeText={onChange}
        />
      );
  }
}

export function ChecklistRow({ insist, ...input }: ChecklistRowProps): ReactElement {
  const [isTyping, setTyping] = useState(false);
  const reading = readAnswer(input.field, input.typed);
  // On the way to 36.5, "3" is no mistake yet.
  const isSettled = insist || !isTyping;
  const error =
    (reading.status === 'refused' && isSettled && describeProblem(reading.problem)) ||
    (reading.status === 'empty' && insist && input.field.required && care.required);
  return (
    <Column gap="xs">
      <AnswerInput {...input} onTyping={setTyping} />
      {error && (
        <AppText aria-live="polite" variant="label" color="danger">
          {error}
        </AppText>
      )}
      {reading.status === 'answered' && reading.alarming && <Notice tone="danger" text={care.alarming} />}
    </Column>
  );
}

const styles = StyleSheet.create({ pressure: { flexGrow: 1, flexBasis: sizes.thumbnail } });
