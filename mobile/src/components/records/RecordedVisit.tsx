import type { ServiceRecord } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AnswerList } from '@/src/components/care/AnswerList';
import { Card, FactRow } from '@/src/components/shared';
import { EnlargeableImage } from '@/src/components/shared/PictureViewer';
import { VisitTimeline } from '@/src/components/visit/VisitTimeline';
import { colors } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import { recordedTimeline } from '@/src/services/outbox/visitView';

import { RecordedPhotos } from './RecordedPhotos';

const wording = words.records.detail;

export function RecordedVisit({ record }: { record: ServiceRecord }): ReactElement {
  const { order, steps, attachments } = record;
  const completion = steps.find((step) => step.step === 'complete')?.payload;
  const signatureId = completion ? completion.signatureId : order.progress.signatureIds.at(-1);
  const signature = attachments.find(({ id }) => id === signatureId);
  const signer = completion?.signer;
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  return (
    <>
      <VisitTimeline acceptedAt={order.acceptedAt} items={recordedTimeline(record)} />
      {Object.keys(order.progress.answers).length > 0 && (
        <Card icon="heartbeat" tone="service" label={wording.checklist}>
          <AnswerList fields={order.checklist} answers={order.progress.answers} />
        </Card>
      )}
      {photos.length > 0 && <RecordedPhotos photos={photos} />}
      {signature && (
        <Card icon="pencil" label={wording.signature}>
          <EnlargeableImage
            path={signature.remoteUrl}
            label={wording.signature}
            resizeMode="contain"
            style={styles.signature}
          />
          {signer && <FactRow label={wording.signedBy} value={`${signer.name} · ${signer.relationship}`} />}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  signature: { width: '100%', backgroundColor: colors.card },
});
