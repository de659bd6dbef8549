import { formatYuan, type Offerings } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { EditingFrame } from '@/src/components/account/EditingFrame';
import { useSetupStep } from '@/src/components/account/setup';
import { CheckRow } from '@/src/components/form';
import { Card, LoadStatus, Placeholder } from '@/src/components/shared';
import { useEdits } from '@/src/hooks/useEdits';
import { useOfferingChoices, useOfferingsChange } from '@/src/hooks/useWorkSettings';
import { words } from '@/src/i18n/words';
import { toggled } from '@/src/utils/toggled';

const wording = words.account.offerings;
const GROUPS = [
  { icon: 'home', label: wording.visits, ofVisits: true },
  { icon: 'comments', label: wording.consultations, ofVisits: false },
] as const;

export default function OfferingsScreen(): ReactElement {
  const setup = useSetupStep('offerings');
  const choices = useOfferingChoices();
  const items = choices.data?.items ?? [];
  // In the catalogue's order, and without what the operator has withdrawn, which the server would refuse.
  const listed = (ids: string[] = []): string[] => items.map(({ id }) => id).filter((id) => ids.includes(id));
  const edits = useEdits<Offerings>({ itemIds: listed(choices.data?.itemIds) });
  const change = useOfferingsChange();
  const itemIds = listed(edits.changes.itemIds ?? choices.data?.itemIds);

  return (
    <EditingFrame
      title={wording.title}
      isLoaded={Boolean(choices.data)}
      edits={edits}
      warning={items.length > 0 && itemIds.length === 0 ? wording.none : undefined}
      save={() => change.mutateAsync({ itemIds })}
      setup={setup}
    >
      <LoadStatus of={choices} />
      {choices.data && items.length === 0 && (
        <Placeholder icon="medkit" title={wording.noCatalogue} help={wording.noCatalogueHelp} />
      )}
      {GROUPS.map(({ icon, label, ofVisits }) => {
        const group = items.filter(({ kind }) => (kind === 'visit') === ofVisits);
        return (
          group.length > 0 && (
            <Card key={label} icon={icon} label={label}>
              {group.map(({ id, name, basePriceCents, durationMin }) => (
                <CheckRow
                  key={id}
                  label={name}
                  detail={`${formatYuan(basePriceCents)} · ${words.common.minutes(durationMin)}`}
                  checked={itemIds.includes(id)}
                  onChange={() => edits.change({ itemIds: listed(toggled(itemIds, id)) })}
                />
              ))}
            </Card>
          )
        );
      })}
    </EditingFrame>
  );
}
