import { chinaClock, chinaInstant, type Availability } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';

import { DateInput } from '@/src/components/form';
import { Button, Card, Notice, Sheet } from '@/src/components/shared';
import { AppText, Inline } from '@/src/design-system';
import { formatDate } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

const wording = words.account.availability;

interface ClosedDatesProps {
  exceptions: Availability['exceptions'];
  onChange: (exceptions: Availability['exceptions']) => void;
}

export function ClosedDates({ exceptions, onChange }: ClosedDatesProps): ReactElement {
  const [openedAt] = useState(() => new Date());
  const [picked, setPicked] = useState(openedAt);
  // In a sheet, so that a date which she has picked but not added can't be taken for a closed one.
  const [isAdding, setAdding] = useState(false);
  const today = chinaClock(openedAt).date;
  const pickedDate = chinaClock(picked).date;
  // Past dates drop out at the next change, so the list never reaches its limit.
  const dates = exceptions.filter(({ date, closed }) => closed && date >= today).map(({ date }) => date);
  const set = (next: string[]): void => onChange([...new Set(next)].sort().map((date) => ({ date, closed: true })));
  return (
    <Card icon="calendar-times-o" label={wording.closedDates}>
      <AppText color="secondary">{wording.closedHelp}</AppText>
      {dates.map((date) => {
        const shown = formatDate(chinaInstant(date));
        return (
          <Inline key={date}>
            <AppText fill variant="strong">
              {shown}
            </AppText>
            <Button
              iconOnly
              variant="plain"
              icon="trash-o"
              label={wording.reopen(shown)}
              onPress={() => set(dates.filter((other) => other !== date))}
            />
          </Inline>
        );
      })}
      <Button variant="secondary" icon="plus" label={wording.addDate} onPress={() => setAdding(true)} />
      {isAdding && (
        <Sheet title={wording.addDate} onClose={() => setAdding(false)}>
          <DateInput label={wording.date} mode="date" value={picked} onChange={setPicked} />
          {pickedDate < today && <Notice tone="danger" text={wording.badDate} />}
          <Button
            large
            label={wording.closeDate}
            disabled={pickedDate < today}
            onPress={() => {
              set([...dates, pickedDate]);
              setAdding(false);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
