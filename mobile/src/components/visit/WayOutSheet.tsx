import type { ReactElement } from 'react';

import { Sheet } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import type { VisitEntry } from '@/src/services/outbox/recorder';

import { NoteForm } from './NoteForm';

const WAYS_OUT = {
  cancel: { draftName: 'cancel-reason', entry: (reason: string): VisitEntry => ({ type: 'cancel', reason }) },
  cannotFinish: {
    draftName: 'cannot-finish-note',
    entry: (note: string): VisitEntry => ({ type: 'incident', kind: 'cannot_finish', note }),
  },
};

interface WayOutSheetProps {
  way: keyof typeof WAYS_OUT;
  orderId: string;
  onClose: () => void;
}

/** Ends a visit short of completing it, with her reason. */
export function WayOutSheet({ way, orderId, onClose }: WayOutSheetProps): ReactElement {
  const { open, explain, reason, presets, confirm } = words.visit[way];
  const { draftName, entry } = WAYS_OUT[way];
  return (
    <Sheet title={open} onClose={onClose}>
      <AppText color="secondary">{explain}</AppText>
      <NoteForm
        isFinal
        orderId={orderId}
        draftName={draftName}
        label={reason}
        presets={presets}
        submitLabel={confirm}
        onSubmit={(note, record) => record(entry(note))}
        onDone={onClose}
      />
    </Sheet>
  );
}
