import type { Offer } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/src/components/shared';
import { Inline } from '@/src/design-system';
import type { OfferDecision } from '@/src/hooks/useOfferDecision';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { failureKind, refusalOf } from '@/src/services/requestFailure';

import { describeClash } from './describeOffer';

const { order: wording } = words.hall;

function describeProblem({ failure, detail }: OfferDecision): string | null {
  if (failureKind(failure) === 'timeout') return describeFailure(failure);
  if (detail.isOffline) return wording.offline;
  const clash = refusalOf(failure)?.clash;
  if (clash) return describeClash(clash);
  return failure ? describeFailure(failure) : null;
}

interface OfferActionsProps {
  offer: Offer;
  decision: OfferDecision;
  mayAccept: boolean;
}

export function OfferActions({ offer, decision, mayAccept }: OfferActionsProps): ReactElement {
  const { accept, pass, pending, failure } = decision;
  const problem = describeProblem(decision);
  const warning = problem ?? (offer.clash && describeClash(offer.clash));
  return (
    <>
      {warning ? <Notice tone={failure ? 'danger' : 'warning'} text={warning} /> : null}
      <Inline wrap>
        <Button
          large
          variant="secondary"
          label={wording.pass}
          busy={pending === 'pass'}
          disabled={pending === 'accept'}
          onPress={pass}
        />
        <Button
          large
          fill
          label={failureKind(failure) === 'timeout' ? words.common.retry : wording.accept}
          busy={pending === 'accept'}
          disabled={!mayAccept || pending === 'pass'}
          onPress={accept}
        />
      </Inline>
    </>
  );
}
