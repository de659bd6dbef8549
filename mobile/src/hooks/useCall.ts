import { useEffect, useRef, useState } from 'react';

import { callPatient, type CallState, type PatientCall } from '@/src/services/calls/patientCall';

export interface CallControls extends PatientCall {
  state: CallState;
  callAgain: () => void;
}

const REQUESTING: CallState = { phase: 'requesting' };

/** Calls the patient at once, and hangs up when the screen goes. */
export function useCall(orderId: string): CallControls {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<CallState>(REQUESTING);
  const call = useRef<PatientCall>(null);

  useEffect(() => {
    let isCurrent = true;
    const started = callPatient(orderId, (next) => isCurrent && setState(next));
    call.current = started;
    return () => {
      isCurrent = false;
      started.hangUp();
    };
  }, [orderId, attempt]);

  return {
    state,
    hangUp: () => call.current?.hangUp(),
    setMuted: (muted) => call.current?.setMuted(muted),
    callAgain: () => {
      setState(REQUESTING);
      setAttempt(attempt + 1);
    },
  };
}
