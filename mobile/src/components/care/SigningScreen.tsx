import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button, Card, Notice, ScreenFrame } from '@/src/components/shared';
import { useNurseId } from '@/src/context/NurseContext';
import { AppText } from '@/src/design-system';
import { useDraft } from '@/src/hooks/useDraft';
import { describeFailure } from '@/src/i18n/failures';
import { care } from '@/src/i18n/wording/care';
import { completeVisit } from '@/src/services/care';
import type { VisitView } from '@/src/services/outbox/visitView';
import { buzz } from '@/src/utils/haptics';

import { AnswerList } from './AnswerList';
import { SignaturePad, type SignaturePadHandle } from './SignaturePad';
import { SignerCard, type SignerChoice } from './SignerCard';

const THE_PATIENT: SignerChoice = { isPatient: true, name: '', relationship: '' };

/** The phone is in the patient's hands here, so it shows this visit's care and nothing else. */
export function SigningScreen({ visit: { order, progress, photos } }: { visit: VisitView }): ReactElement {
  const nurseId = useNurseId();
  const draft = useDraft<SignerChoice>(order.id, 'signer');
  const choice = draft.value ?? THE_PATIENT;
  const pad = useRef<SignaturePadHandle>(null);
  const scroller = useRef<ScrollView>(null);
  const [insist, setInsist] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const [isErrorStale, setErrorStale] = useState(false);
  const forgetError = useCallback(() => setErrorStale(true), []);

  function block(reason: string): void {
    buzz('error');
    setError(reason);
    setErrorStale(false);
    // After the notice has taken its room.
    requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
  }

  async function complete(): Promise<void> {
    if (!pad.current) return;
    setInsist(true);
    const signer = choice.isPatient ? null : { name: choice.name.trim(), relationship: choice.relationship.trim() };
    if (signer?.name === '') return block(care.enterName);
    if (signer?.relationship === '') return block(care.enterRelationship);
    const ink = pad.current.judge();
    if (ink !== 'signed') return block(ink === 'blank' ? care.signatureRequired : care.signatureTooSmall);
    setBusy(true);
    try {
      await completeVisit(nurseId, order.id, await pad.current.toPicture(), signer);
      buzz('success');
    } catch (failure) {
      setBusy(false);
      block(describeFailure(failure));
    }
  }

  const footer = (
    <>
      {error && (
        // It keeps its room once answered, or the pad would move under the pen.
        <View aria-hidden={isErrorStale} style={isErrorStale && styles.unseen}>
          <Notice tone="danger" text={error} />
        </View>
      )}
      <Button large icon="check" label={care.complete} busy={isBusy} onPress={() => void complete()} />
    </>
  );

  return (
    <ScreenFrame back title={care.signature} subtitle={order.patientName} scrollRef={scroller} footer={footer}>
      <Card icon="list-ul" label={care.whatWasDone}>
        <AppText variant="heading">{order.itemName}</AppText>
        <AnswerList fields={order.checklist} answers={progress.answers} />
        {photos.length > 0 && <AppText color="secondary">{care.photosTaken(photos.length)}</AppText>}
      </Card>
      <SignerCard
        choice={choice}
        insist={insist}
        onChange={(changed) => {
          forgetError();
          draft.setValue(changed);
        }}
      />
      <Card
        icon="pencil"
        label={care.signature}
        aside={<Button variant="secondary" label={care.clear} onPress={() => pad.current?.clear()} />}
      >
        <AppText color="secondary">{care.signHere}</AppText>
        <SignaturePad ref={pad} onStroke={forgetError} />
      </Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
