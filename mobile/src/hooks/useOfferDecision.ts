import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/src/components/shared';
import { useNurseId } from '@/src/context/NurseContext';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { claimOffer, fetchStanding, passOffer, undoPass, type Standing } from '@/src/services/offers';
import { buzz } from '@/src/utils/haptics';

import { useServerData, type ServerData } from './useServerData';

const { order: wording } = words.hall;

type Choice = 'accept' | 'pass';
type Outcome = Standing | { status: 'passed' };

export interface OfferDecision {
  detail: ServerData<Standing>;
  pending: Choice | null;
  /** Why her last choice failed, or null. */
  failure: unknown;
  accept: () => void;
  pass: () => void;
}

function offerUndo(id: string): void {
  const onPress = (): void =>
    void undoPass(id).catch((error: unknown) => showToast(describeFailure(error), { tone: 'danger' }));
  showToast(wording.passed, { tone: 'neutral', action: { label: wording.undo, onPress } });
}

function leave(id: string, outcome: Outcome): void {
  if (outcome.status === 'hers') {
    buzz('success');
    return router.replace(outcome.kind === 'visit' ? `/visit/${id}` : `/consultation/${id}`);
  }
  if (outcome.status === 'passed') offerUndo(id);
  else {
    buzz('error');
    showToast(wording.taken, { tone: 'warning' });
  }
  router.dismissTo('/');
}

/** Accept and Pass. The screen is left once the order is settled, by her own choice or by the server's news. */
export function useOfferDecision(id: string): OfferDecision {
  const nurseId = useNurseId();
  const detail = useServerData(['hall', 'order', id], () => fetchStanding(nurseId, id));
  const [pending, setPending] = useState<Choice | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const [chosen, setChosen] = useState<Outcome>();
  // Taps can come faster than a render disables the button.
  const isDeciding = useRef(false);
  const hasLeft = useRef(false);

  const outcome = chosen ?? detail.data;
  useFocusEffect(
    useCallback(() => {
      if (!outcome || outcome.status === 'open' || hasLeft.current) return;
      hasLeft.current = true;
      leave(id, outcome);
    }, [id, outcome]),
  );

  function decide(choice: Choice, send: () => Promise<Outcome>): void {
    if (isDeciding.current) return;
    isDeciding.current = true;
    setPending(choice);
    setFailure(null);
    send().then(setChosen, (error: unknown) => {
      buzz('error');
      isDeciding.current = false;
      setPending(null);
      setFailure(error);
    });
  }

  return {
    detail,
    pending,
    failure,
    accept: () => decide('accept', () => claimOffer(nurseId, id)),
    pass: () => decide('pass', () => passOffer(id).then(() => ({ status: 'passed' }))),
  };
}
