import type { Unsubscribe } from '@/src/utils/observable';

/** The pause between two tries to reach a server that doesn't answer. */
export const PROBE_PAUSE_MS = {
  /** The phone will tell when it has a network again, so this only guards against its being wrong. */
  noNetwork: 10_000,
  idle: 2000,
  uploadsWaiting: 500,
} as const;

/**
 * Probes until it is stopped, which also gives up the probes on their way. A probe sent into a dead spot hangs, and
 * one on a weak signal is merely slow, so one is left to take its time while short-lived ones try beside it.
 */
export function keepProbing(probe: (signal: AbortSignal) => Promise<void>, pauseMs: number): Unsubscribe {
  let patient: AbortController | undefined;
  let brief: AbortController | undefined;
  const timer = setInterval(() => {
    brief?.abort();
    const controller = new AbortController();
    const isPatient = !patient;
    if (isPatient) patient = controller;
    else brief = controller;
    void probe(controller.signal).then(() => isPatient && (patient = undefined));
  }, pauseMs);
  return () => {
    clearInterval(timer);
    patient?.abort();
    brief?.abort();
  };
}
