/** Tests find controls by role and label. These ids are for the few things that have neither. */
export const testIds = {
  hallList: 'hall-list',
  orderCard: (id: string): string => `order-${id}`,
  nextStep: 'next-step',
  timeline: 'timeline',
  routeMap: 'route-map',
  signaturePad: 'signature-pad',
  messages: 'messages',
  toast: 'toast',
  monthBars: 'month-bars',
  earningsTotal: 'earnings-total',
} as const;
