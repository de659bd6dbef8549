import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { AppText, colors, Column, gaps, radii, sizes, textStyles } from '@/src/design-system';

interface TextBoxProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, error, style, ...input }: TextBoxProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        style={[styles.input, input.multiline && styles.multiline, Boolean(error) && styles.refused, style]}
        {...input}
      />
      {error ? (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    color: colors.ink,
    backgroundColor: colors.card,
    minHeight: sizes.target,
    padding: gaps.md,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  multiline: { minHeight: sizes.textArea, textAlignVertical: 'top' },
  refused: { borderColor: colors.danger },
});
