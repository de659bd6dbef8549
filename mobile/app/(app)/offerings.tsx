import { formatYuan, type Offerings } from '@home-nursing/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditingFrame } from '@/src/components/account/EditingFrame';
import { CheckRow } from '@/src/components/form';
import { Card, LoadStatus, Notice, Placeholder } from '@/src/components/shared';
import { useEdits } from '@/src/hooks/useEdits';
import { useCatalogue, useOfferings, useOfferingsChange } from '@/src/hooks/useWorkSettings';
import { words } from '@/src/i18n/words';
import { toggled } from '@/src/utils/toggled';

const wording = words.account.offerings;
const TO_HOURS = { label: words.account.setup.toHours, go: () => router.replace('/availability?setup=1') };
const GROUPS = [
  { icon: 'home', label: wording.visits, ofVisits: true },
  { icon: 'comments', label: wording.consultations, ofVisits: false },
] as const;

export default function OfferingsScreen(): ReactElement {
  const { setup } = useLocalSearchParams<{ setup?: string }>();
  const catalogue = useCatalogue();
  const saved = useOfferings();
  const edits = useEdits<Offerings>();
  const change = useOfferingsChange();
  const items = saved.data && catalogue.data;
  // The server refuses an item that the operator has withdrawn meanwhile.
  const itemIds = (edits.changes.itemIds ?? saved.data?.itemIds ?? []).filter((id) =>
    items?.some((item) => item.id === id),
  );

  return (
    <EditingFrame
      title={wording.title}
      isLoaded={Boolean(items)}
      edits={edits}
      save={() => change.mutateAsync({ itemIds })}
      onward={setup ? TO_HOURS : undefined}
    >
      <LoadStatus of={catalogue.data ? saved : catalogue} />
      {items?.length === 0 && <Placeholder icon="medkit" title={wording.noCatalogue} />}
      {GROUPS.map(({ icon, label, ofVisits }) => {
        const group = items?.filter(({ kind }) => (kind === 'visit') === ofVisits) ?? [];
        return (
          group.length > 0 && (
            <Card key={label} icon={icon} label={label}>
              {group.map(({ id, name, basePriceCents, durationMin }) => (
                <CheckRow
                  key={id}
                  label={name}
                  detail={`${formatYuan(basePriceCents)} · ${words.common.minutes(durationMin)}`}
                  checked={itemIds.includes(id)}
                  onChange={() => edits.change({ itemIds: toggled(itemIds, id) })}
                />
              ))}
            </Card>
          )
        );
      })}
      {Boolean(items?.length) && itemIds.length === 0 && <Notice tone="warning" text={wording.none} />}
    </EditingFrame>
  );
}
