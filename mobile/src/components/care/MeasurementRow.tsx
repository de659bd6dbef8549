import type { ChecklistField } from '@home-nursing/domain';
import { Fragment, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { AppText, colors, Column, gaps, Inline, radii, sizes, textStyles } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';

import { unitOf } from './answerText';

const PRESSURES = ['systolic', 'diastolic'] as const;
const LONGEST_NUMBER = 12;
/** Boxes and their digits grow with her text size, as far as lets two of them fit a small phone. */
const WIDEST_SCALE = 1.5;
type Pressure = (typeof PRESSURES)[number];

/** What makes a number box hand over to the next one. */
export type KeypadLink = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> & {
  ref: Ref<TextInput>;
};

/** A field's number boxes: one for each pressure, a single unnamed one, or none. */
export function numberBoxesOf({ type }: ChecklistField): readonly (Pressure | undefined)[] {
  if (type === 'bloodPressure') return PRESSURES;
  return type === 'step' || type === 'choice' || type === 'text' ? [] : [undefined];
}

interface MeasurementRowProps {
  field: ChecklistField;
  label: string;
  typed: unknown;
  isMarked: boolean;
  onChange: (typed: unknown) => void;
  onFocusChange: (hasFocus: boolean) => void;
  linkKeypad: (field: ChecklistField, part?: Pressure) => KeypadLink;
}

/** The name and unit on the left, and large digits under her thumb. */
export function MeasurementRow(props: MeasurementRowProps): ReactElement {
  const { field, label, typed, isMarked, onChange, onFocusChange, linkKeypad } = props;
  const { fontScale } = useWindowDimensions();
  const parts = numberBoxesOf(field);
  const pair = typed as Partial<Record<Pressure, unknown>> | undefined;
  const unit = unitOf(field);
  const caption = [parts.flatMap((part) => (part ? care[part] : [])).join(' / '), unit].filter(Boolean).join(' · ');
  return (
    <Inline wrap gap="sm" justify="flex-end">
      <Column gap="none" style={styles.names}>
        <AppText variant="strong">{label}</AppText>
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
      </Column>
      <Inline gap="xs">
        {parts.map((part, index) => (
          <Fragment key={index}>
            {index > 0 && <AppText color="secondary">/</AppText>}
            <TextInput
              {...linkKeypad(field, part)}
              aria-label={[part ? care[part] : label, unit].filter(Boolean).join(' · ')}
              inputMode="decimal"
              autoComplete="off"
              maxFontSizeMultiplier={WIDEST_SCALE}
              maxLength={LONGEST_NUMBER}
              value={String((part ? pair?.[part] : typed) ?? '')}
              onChangeText={(text) => onChange(part ? { ...pair, [part]: text } : text)}
              onFocus={() => onFocusChange(true)}
              onBlur={() => onFocusChange(false)}
              style={[
                styles.box,
                { width: sizes.numberBox * Math.min(fontScale, WIDEST_SCALE) },
                isMarked && styles.marked,
              ]}
            />
          </Fragment>
        ))}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexBasis: sizes.textColumn },
  box: {
    fontSize: textStyles.heading.fontSize,
    fontWeight: textStyles.strong.fontWeight,
    textAlign: 'center',
    color: colors.ink,
    minHeight: sizes.target,
    paddingVertical: gaps.sm,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  marked: { color: colors.danger, borderColor: colors.danger, borderWidth: sizes.outline },
});
