import type { Signer } from '@home-nursing/domain';
import { useCallback, useRef, useState, type ReactElement } from 'react';

import { Chip } from '@/src/components/form';
import { Button, Notice } from '@/src/components/shared';
import { NextStepButton } from '@/src/components/visit/NextStepButton';
import { VisitFrame } from '@/src/components/visit/VisitFrame';
import { useNurseId } from '@/src/context/NurseContext';
import { Inline } from '@/src/design-system';
import { useDraft } from '@/src/hooks/useDraft';
import { useRecorder } from '@/src/hooks/useRecorder';
import { care } from '@/src/i18n/wording/care';
import { preciseFix } from '@/src/services/location/position';
import { keepSignature } from '@/src/services/outbox/phoneOutbox';
import type { VisitView } from '@/src/services/outbox/visitView';
import { announceSaved } from '@/src/services/savedStep';
import { buzz } from '@/src/utils/haptics';

import { CareSummary } from './CareSummary';
import { SignaturePad, type SignaturePadHandle } from './SignaturePad';
import { isNamed, SignerSheet } from './SignerSheet';

interface SignerChoice extends Signer {
  isPatient: boolean;
}

const THE_PATIENT: SignerChoice = { isPatient: true, name: '', relationship: '' };
const INK_PROBLEMS = { blank: care.signatureRequired, too_small: care.signatureTooSmall };

/** The phone is in the patient's hands here, so it shows this visit's care and nothing else. */
export function SigningScreen({ visit }: { visit: VisitView }): ReactElement {
  const { order } = visit;
  const nurseId = useNurseId();
  const { isBusy, problem, attempt, record } = useRecorder(order.id);
  const draft = useDraft<SignerChoice>(order.id, 'signer');
  const pad = useRef<SignaturePadHandle>(null);
  const [isNaming, setNaming] = useState(false);
  const [inkProblem, setInkProblem] = useState<string | null>(null);
  const forgetInkProblem = useCallback(() => setInkProblem(null), []);
  const keepPicture = useCallback((png: string) => keepSignature(nurseId, order.id, png), [nurseId, order.id]);

  const choice = draft.value ?? THE_PATIENT;
  const signer = choice.isPatient ? null : { name: choice.name.trim(), relationship: choice.relationship.trim() };

  function chooseSigner(isPatient: boolean): void {
    draft.setValue({ ...choice, isPatient });
    setNaming(!isPatient);
  }

  function clear(): void {
    pad.current?.clear();
    forgetInkProblem();
  }

  function complete(): void {
    if (!pad.current) return;
    const { judge, keepInk } = pad.current;
    if (signer && !isNamed(signer)) return setNaming(true);
    const ink = judge();
    if (ink !== 'signed') {
      buzz('error');
      return setInkProblem(INK_PROBLEMS[ink]);
    }
    attempt(async () => {
      await record({ type: 'completion', signatureId: await keepInk(), signer, fix: preciseFix() });
      announceSaved('complete');
    });
  }

  // Pinned, with whatever comes and goes above it, so that the pad never moves under the pen.
  const footer = (
    <>
      {problem && <Notice tone="danger" text={problem} />}
      <Inline gap="sm">
        <Inline fill gap="sm" role="radiogroup" aria-label={care.whoSigns}>
          <Chip label={care.patient} selected={choice.isPatient} onPress={() => chooseSigner(true)} />
          <Chip label={care.relative} selected={!choice.isPatient} onPress={() => chooseSigner(false)} />
        </Inline>
        <Button iconOnly variant="secondary" icon="undo" label={care.clear} onPress={clear} />
      </Inline>
      <SignaturePad
        ref={pad}
        signerName={signer ? care.signer(signer) : order.patientName}
        problem={inkProblem}
        onStroke={forgetInkProblem}
        keepPicture={keepPicture}
      />
      <NextStepButton icon="check" label={care.complete} busy={isBusy || draft.isLoading} onPress={complete} />
    </>
  );

  return (
    <VisitFrame visit={visit} footer={footer}>
      <CareSummary visit={visit} />
      {isNaming && (
        <SignerSheet
          signer={choice}
          onChange={(named) => draft.setValue({ ...named, isPatient: false })}
          onClose={() => setNaming(false)}
        />
      )}
    </VisitFrame>
  );
}
