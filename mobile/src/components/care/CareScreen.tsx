import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { Notice } from '@/src/components/shared';
import { UploadSummary } from '@/src/components/uploads/UploadSummary';
import { LocationNotice } from '@/src/components/visit/LocationNotice';
import { NextStepButton } from '@/src/components/visit/NextStepButton';
import { PatientCard, PatientNotes } from '@/src/components/visit/PatientCard';
import { StageCard } from '@/src/components/visit/StageCard';
import { VisitFrame } from '@/src/components/visit/VisitFrame';
import { VisitTimeline } from '@/src/components/visit/VisitTimeline';
import { AppText, Column } from '@/src/design-system';
import { useChecklist } from '@/src/hooks/useChecklist';
import { useVisitPhotos } from '@/src/hooks/useVisitPhotos';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';
import { announceSaved } from '@/src/services/savedStep';
import { drawLater } from '@/src/utils/drawLater';
import { buzz } from '@/src/utils/haptics';

import { ChecklistCard } from './ChecklistCard';
import { ChecklistProgress } from './ChecklistProgress';
import { PhotosCard } from './PhotosCard';

const { care } = words;

/** More would push the checklist off a small screen. Each field also says so for itself. */
const MOST_NAMED = 3;

/** A visit while it is in service: the checklist, the photos, and the way to the signature. */
export function CareScreen({ visit }: { visit: VisitView }): ReactElement {
  const { order } = visit;
  const checklist = useChecklist(visit);
  const photoActions = useVisitPhotos(visit);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [rows] = useState(() => new Map<string, View | null>());
  const [insist, setInsist] = useState(false);
  const [recordFailure, setRecordFailure] = useState<unknown>(null);

  const { missingKeys, problems } = checklist.reading;
  const needed = order.checklist.filter(
    ({ key }) => missingKeys.includes(key) || problems.some((problem) => problem.key === key),
  );
  const neededLabels = needed.slice(0, MOST_NAMED).map(({ label }) => label);
  const required = order.checklist.filter((field) => field.required).length;
  const failure = recordFailure ?? checklist.failure;

  function jumpTo(key: string): void {
    if (content.current) rows.get(key)?.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
  }

  function openSigning(): void {
    announceSaved('checklist');
    drawLater(() => router.navigate(`/visit/${order.id}/sign`));
  }

  function getSignature(): void {
    Keyboard.dismiss();
    setRecordFailure(null);
    setInsist(needed.length > 0);
    if (needed[0]) {
      buzz('error');
      jumpTo(needed[0].key);
    } else {
      checklist.record().then(openSigning, setRecordFailure);
    }
  }

  const footer = (
    <>
      {failure ? <Notice tone="danger" text={describeFailure(failure)} /> : null}
      {insist && needed.length > 0 ? (
        <AppText role="alert" variant="label" color="danger">
          {care.stillNeeded(neededLabels, needed.length - MOST_NAMED)}
        </AppText>
      ) : (
        <ChecklistProgress done={required - missingKeys.length} total={required} />
      )}
      <NextStepButton
        icon="pencil"
        label={care.getSignature}
        busy={checklist.isLoading || photoActions.isSaving}
        onPress={getSignature}
      />
    </>
  );

  return (
    <VisitFrame visit={visit} scrollRef={scroller} footer={footer}>
      <View ref={content} collapsable={false}>
        <Column gap="lg">
          {visit.cancelledByOperator && <Notice tone="danger" text={words.visit.outcome.careGiven} />}
          <StageCard state="in_service">{order.notes ? <PatientNotes notes={order.notes} /> : null}</StageCard>
          {!checklist.isLoading && (
            <ChecklistCard
              fields={order.checklist}
              checklist={checklist}
              insist={insist}
              onRow={(key, row) => void rows.set(key, row)}
            />
          )}
          <PhotosCard photos={visit.photos} actions={photoActions} />
          <LocationNotice isUnderWay={visit.underWay} />
          <PatientCard hidesNotes order={order} />
          <UploadSummary orderId={order.id} />
          <VisitTimeline acceptedAt={order.acceptedAt} items={visit.timeline} />
        </Column>
      </View>
    </VisitFrame>
  );
}
