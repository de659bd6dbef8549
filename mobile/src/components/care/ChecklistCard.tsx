import type { ChecklistField } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Card } from '@/src/components/shared';
import { colors, gaps, sizes } from '@/src/design-system';
import type { ChecklistDraft } from '@/src/hooks/useChecklist';
import { care } from '@/src/i18n/wording/care';

import { ChecklistRow } from './ChecklistRow';
import { numberBoxesOf, type KeypadLink } from './MeasurementRow';

interface ChecklistCardProps {
  fields: readonly ChecklistField[];
  checklist: ChecklistDraft;
  insist: boolean;
  /** Gives each field's view, so that the screen can scroll to it. */
  onRow: (key: string, row: View | null) => void;
}

const boxName = ({ key }: ChecklistField, part = ''): string => `${key} ${part}`;

export function ChecklistCard({ fields, checklist, insist, onRow }: ChecklistCardProps): ReactElement {
  const [boxes] = useState(() => new Map<string, TextInput | null>());
  const boxOrder = fields.flatMap((field) => numberBoxesOf(field).map((part) => boxName(field, part)));

  function linkKeypad(field: ChecklistField, part?: string): KeypadLink {
    const name = boxName(field, part);
    const next = boxOrder[boxOrder.indexOf(name) + 1];
    return {
      ref: (box) => void boxes.set(name, box),
      returnKeyType: next ? 'next' : 'done',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => next && boxes.get(next)?.focus(),
    };
  }

  return (
    <Card icon="list-ul" label={care.checklist}>
      {fields.map((field) => (
        <View key={field.key} ref={(row) => onRow(field.key, row)} collapsable={false} style={styles.row}>
          <ChecklistRow
            field={field}
            typed={checklist.typed[field.key]}
            onChange={(typed) => checklist.setAnswer(field.key, typed)}
            insist={insist}
            linkKeypad={linkKeypad}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: gaps.sm, borderTopWidth: sizes.hairline, borderColor: colors.hairline },
});
