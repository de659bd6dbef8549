import type { ChecklistField } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { Badge, Card } from '@/src/components/shared';
import type { ChecklistDraft } from '@/src/hooks/useChecklist';
import { care } from '@/src/i18n/wording/care';

import { ChecklistRow, PRESSURES, type KeypadLink } from './ChecklistRow';

interface ChecklistCardProps {
  fields: readonly ChecklistField[];
  checklist: ChecklistDraft;
  insist: boolean;
  /** Gives each field's view, so that the screen can scroll to it. */
  onRow: (key: string, row: View | null) => void;
}

const boxName = ({ key }: ChecklistField, part = ''): string => `${key} ${part}`;

function numberBoxesOf(field: ChecklistField): string[] {
  if (field.type === 'bloodPressure') return PRESSURES.map((part) => boxName(field, part));
  return ['step', 'choice', 'text'].includes(field.type) ? [] : [boxName(field)];
}

export function ChecklistCard({ fields, checklist, insist, onRow }: ChecklistCardProps): ReactElement {
  const [boxes] = useState(() => new Map<string, TextInput | null>());
  const boxOrder = fields.flatMap(numberBoxesOf);
  const total = fields.filter(({ required }) => required).length;
  const missing = checklist.reading.missingKeys.length;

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
    <Card
      icon="list-ul"
      label={care.checklist}
      aside={<Badge tone={missing === 0 ? 'success' : 'neutral'} label={care.progress(total - missing, total)} />}
    >
      {fields.map((field) => (
        <View key={field.key} ref={(row) => onRow(field.key, row)} collapsable={false}>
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
