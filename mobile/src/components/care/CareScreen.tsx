import { router } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { Button, Notice, ScreenFrame } from '@/src/components/shared';
import { AppText, Column } from '@/src/design-system';
import { useChecklist } from '@/src/hooks/useChecklist';
import { useVisitPhotos } from '@/src/hooks/useVisitPhotos';
import { describeFailure } from '@/src/i18n/failures';
import { care } from '@/src/i18n/wording/care';
import type { VisitView } from '@/src/services/outbox/visitView';
import { testIds } from '@/src/testing/testIds';
import { buzz } from '@/src/utils/haptics';

import { ChecklistCard } from './ChecklistCard';
import { PhotosCard } from './PhotosCard';

interface CareScreenProps {
  visit: VisitView;
  headerAction?: ReactNode;
  above?: ReactNode;
  below?: ReactNode;
}

/** More would push the checklist off a small screen. Each field also says so for itself. */
const MOST_NAMED = 3;

/** A visit while it is in service: the checklist, the photos, and the way to the signature. */
export function CareScreen({ visit, headerAction, above, below }: CareScreenProps): ReactElement {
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
  const failure = recordFailure ?? checklist.failure;

  function jumpTo(key: string): void {
    if (content.current) rows.get(key)?.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
  }

  function getSignature(): void {
    Keyboard.dismiss();
    setRecordFailure(null);
    setInsist(needed.length > 0);
    if (needed[0]) {
      buzz('error');
      jumpTo(needed[0].key);
    } else {
      checklist.record().then(() => router.navigate(`/visit/${order.id}/sign`), setRecordFailure);
    }
  }

  const footer = (
    <>
      {failure ? <Notice tone="danger" text={describeFailure(failure)} /> : null}
      {insist && needed.length > 0 && (
        <AppText role="alert" variant="label" color="danger">
          {care.stillNeeded(neededLabels, needed.length - MOST_NAMED)}
        </AppText>
      )}
      <Button
        large
        icon="pencil"
        label={care.getSignature}
        testID={testIds.nextStep}
        busy={checklist.isLoading || photoActions.isSaving}
        onPress={getSignature}
      />
    </>
  );

  return (
    <ScreenFrame
      back
      title={order.patientName}
      subtitle={order.itemName}
      action={headerAction}
      scrollRef={scroller}
      footer={footer}
    >
      <View ref={content} collapsable={false}>
        <Column gap="lg">
          {above}
          {!checklist.isLoading && (
            <ChecklistCard
              fields={order.checklist}
              checklist={checklist}
              insist={insist}
              onRow={(key, row) => void rows.set(key, row)}
            />
          )}
          <PhotosCard photos={visit.photos} actions={photoActions} />
          {below}
        </Column>
      </View>
    </ScreenFrame>
  );
}
