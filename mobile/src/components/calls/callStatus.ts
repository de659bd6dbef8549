import type { Tone } from '@/src/design-system';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import type { CallState } from '@/src/services/calls/patientCall';
import { RequestFailure } from '@/src/services/requestFailure';

const { status, help } = words.conversations.call;

export interface CallStatus {
  headline: string;
  advice?: string;
  tone: Tone;
}

function whyRefused(failure: unknown): string {
  const code = failure instanceof RequestFailure ? failure.reply?.code : undefined;
  if (code === 'gateway_failed') return help.gateway;
  return code === 'out_of_order' ? help.ended : describeFailure(failure);
}

export function describeCall(state: CallState): CallStatus {
  switch (state.phase) {
    case 'refused':
      return { headline: status.refused, advice: whyRefused(state.failure), tone: 'danger' };
    case 'ringing':
    case 'dialled':
      return { headline: status[state.phase], advice: help[state.phase], tone: 'primary' };
    case 'connected':
      return { headline: status.connected, tone: 'success' };
    case 'ended': {
      const ending = state.ending ?? 'hung_up';
      if (ending === 'hung_up') return { headline: status.hung_up, tone: 'neutral' };
      return { headline: status[ending], advice: help[ending], tone: 'warning' };
    }
    default:
      return { headline: status[state.phase], tone: state.phase === 'interrupted' ? 'warning' : 'primary' };
  }
}

export function isUnderWay({ phase }: CallState): boolean {
  return phase !== 'refused' && phase !== 'dialled' && phase !== 'ended';
}
