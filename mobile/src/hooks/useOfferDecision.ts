import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useNurseId } from '@/src/context/NurseContext';
import { useShowToast, type ShowToast } from '@/src/context/ToastContext';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { online } from '@/src/services/connection';
import {
  claimOffer,
  dropOffer,
  fetchStanding,
  passOffer,
  undoPass,
  updateViewpoint,
  type Standing,
} from '@/src/services/offers';
import { failureKind } from '@/src/services/requestFailure';
import { buzz } from '@/src/utils/haptics';

import { useServerData, type ServerData } from './useServerData';

const { order: wording } = words.hall;

type Choice = 'accept' | 'pass';
type Outcome = Standing | { status: 'passed' };

interface FailedChoice {
  choice: Choice;
  error: unknown;
  /** The server seemed in reach when she tapped, so with no reply it may yet have carried the choice out. */
  wasOnline: boolean;
}

export interface OfferDecision {
  detail: ServerData<Standing>;
  pending: Choice | null;
  /** Her last choice, if it failed. */
  failed: FailedChoice | null;
  accept: () => void;
  pass: () => void;
}

function offerUndo(id: string, showToast: ShowToast): void {
  const onPress = (): void =>
    void undoPass(id).catch((error: unknown) => showToast(describeFailure(error), { tone: 'danger' }));
  showToast(wording.passed, { tone: 'neutral', action: { label: wording.undo, onPress } });
}

function leave(id: string, outcome: Outcome, showToast: ShowToast): void {
  dropOffer(id);
  if (outcome.status === 'hers') {
    buzz('success');
    return router.replace(outcome.kind === 'visit' ? `/visit/${id}` : `/consultation/${id}`);
  }
  if (outcome.status === 'passed') offerUndo(id, showToast);
  else {
    buzz('error');
    showToast(wording.taken, { tone: 'warning' });
  }
  router.dismissTo('/');
}

/** Accept and Pass. The screen is left once the order is settled, by her own choice or by the server's news. */
export function useOfferDecision(id: string): OfferDecision {
  const showToast = useShowToast();
  const nurseId = useNurseId();
  const detail = useServerData(['hall', 'order', id], () => fetchStanding(nurseId, id));
  const [pending, setPending] = useState<Choice | null>(null);
  const [failed, setFailed] = useState<FailedChoice | null>(null);
  const [chosen, setChosen] = useState<Outcome>();
  // Taps can come faster than a render disables the button.
  const isDeciding = useRef(false);
  const hasLeft = useRef(false);

  const outcome = chosen ?? detail.data;
  useFocusEffect(
    useCallback(() => {
      if (!outcome || outcome.status === 'open' || hasLeft.current) return;
      hasLeft.current = true;
      leave(id, outcome, showToast);
    }, [id, outcome, showToast]),
  );

  // A notification or a link can open this screen before the hall has asked where she is.
  useEffect(() => void updateViewpoint(), []);
  // Being out of reach is old news once the server answers.
  useEffect(
    () =>
      online.subscribe((isOnline) => {
        if (isOnline) setFailed((last) => (failureKind(last?.error) === 'unreachable' ? null : last));
      }),
    [],
  );

  function decide(choice: Choice, send: () => Promise<Outcome>): void {
    if (isDeciding.current) return;
    isDeciding.current = true;
    const wasOnline = online.get();
    setPending(choice);
    setFailed(null);
    send().then(setChosen, (error: unknown) => {
      buzz('error');
      isDeciding.current = false;
      setPending(null);
      setFailed({ choice, error, wasOnline });
    });
  }

  return {
    detail,
    pending,
    failed,
    accept: () => decide('accept', () => claimOffer(nurseId, id)),
    pass: () => decide('pass', () => passOffer(id).then(() => ({ status: 'passed' }))),
  };
}
