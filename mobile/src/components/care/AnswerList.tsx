import { readAnswer, type Answers, type ChecklistField } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Column, Icon, Inline } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';

import { formatAnswer } from './answerText';

/** The answered fields in the template's order, with units and with alarming readings marked. */
export function AnswerList({ fields, answers }: { fields: readonly ChecklistField[]; answers: Answers }): ReactElement {
  const rows = fields.flatMap((field) => {
    const reading = readAnswer(field, answers[field.key]);
    return reading.status === 'answered' ? [{ field, ...reading }] : [];
  });
  if (rows.length === 0) return <AppText color="secondary">{care.noAnswers}</AppText>;
  return (
    <Column gap="sm">
      {rows.map(({ field, value, alarming }) => (
        <Inline key={field.key} wrap={value !== true} gap="sm" justify="space-between">
          <AppText color="secondary">{field.label}</AppText>
          {typeof value === 'boolean' ? (
            <View accessible role="img" aria-label={care.done}>
              <Icon name="check-circle" tone="success" />
            </View>
          ) : (
            <AppText variant="strong" color={alarming ? 'danger' : 'ink'}>
              {formatAnswer(field, value)}
              {alarming && ` · ${care.alarmingMark}`}
            </AppText>
          )}
        </Inline>
      ))}
    </Column>
  );
}
