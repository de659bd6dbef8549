import type { ConsultationState } from '@home-nursing/domain';

import type { Tone } from '@/src/design-system';

export const CONSULTATION_TONES: Record<ConsultationState, Tone> = {
  waiting: 'warning',
  active: 'primary',
  closed: 'success',
};
