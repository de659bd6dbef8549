import type { Offer } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/src/components/shared';
import { AppText, Inline } from '@/src/design-system';
import type { OfferDecision } from '@/src/hooks/useOfferDecision';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { failureKind, gotNoReply, refusalOf } from '@/src/services/requestFailure';

import { describeClash } from './describeOffer';

const { order: wording } = words.hall;

function describeProblem({ failed, detail }: OfferDecision, offer: Offer): string | null {
  if (failed?.choice === 'pass' || failureKind(failed?.error) === 'timeout') return describeFailure(failed?.error);
  if (detail.isOffline) return wording.offline;
  const clash = failed ? refusalOf(failed.error)?.clash : offer.clash;
  if (clash) return describeClash(clash);
  return failed && describeFailure(failed.error);
}

interface OfferActionsProps {
  offer: Offer;
  decision: OfferDecision;
  mayAccept: boolean;
}

export function OfferActions({ offer, decision, mayAccept }: OfferActionsProps): ReactElement {
  const { accept, pass, pending, failed } = decision;
  const problem = describeProblem(decision, offer);
  const claimError = failed?.choice === 'accept' ? failed.error : null;
  return (
    <>
      {problem ? <Notice tone={failed ? 'danger' : 'warning'} text={problem} /> : null}
      {failed?.wasOnline && gotNoReply(claimError) && (
        <AppText variant="caption" color="secondary">
          {wording.unanswered}
        </AppText>
      )}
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
          label={failureKind(claimError) === 'timeout' ? words.common.retry : wording.accept}
          busy={pending === 'accept'}
          disabled={!mayAccept || pending === 'pass'}
          onPress={accept}
        />
      </Inline>
    </>
  );
}
