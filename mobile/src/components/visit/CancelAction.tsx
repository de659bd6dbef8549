import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { words } from '@/src/i18n/words';

import { NoteForm } from './NoteForm';

const { cancel } = words.visit;

export function CancelAction({ orderId }: { orderId: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button variant="plain" icon="ban" label={cancel.open} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={cancel.open} onClose={close}>
          <AppText color="secondary">{cancel.explain}</AppText>
          <NoteForm
            isFinal
            orderId={orderId}
            draftName="cancel-reason"
            label={cancel.reason}
            presets={cancel.presets}
            submitLabel={cancel.confirm}
            onSubmit={(reason, record) => record({ type: 'cancel', reason })}
            onDone={close}
          />
        </Sheet>
      )}
    </>
  );
}
