import { latestMonths, ORDER_KINDS, type OrderKind } from '@home-nursing/domain';
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/form';
import { Button, LinkRow, Sheet } from '@/src/components/shared';
import { AppText, colors, Column, gaps, Inline, radii, sizes, textStyles } from '@/src/design-system';
import { formatMonth } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { RecordFilter } from '@/src/services/records';

const wording = words.records.list;
const MONTHS_OFFERED = 60;
const ANY = 'any';

const describeMonth = (month?: string): string => (month ? formatMonth(month) : wording.allMonths);
const describeType = (type?: OrderKind): string => (type ? words.common.orderKind[type] : wording.allTypes);

interface FilterRowProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

export function FilterRow({ filter, onChange }: FilterRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const [months] = useState(() => latestMonths(Date.now(), MONTHS_OFFERED).reverse());
  return (
    <>
      <LinkRow
        icon="filter"
        title={wording.filter}
        detail={`${describeMonth(filter.month)} · ${describeType(filter.type)}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={wording.filter} onClose={() => setOpen(false)}>
          <Column gap="xs">
            <AppText variant="label">{wording.type}</AppText>
            <Inline wrap gap="sm" role="radiogroup" aria-label={wording.type}>
              {[undefined, ...ORDER_KINDS].map((type) => (
                <View key={type ?? ANY} style={styles.type}>
                  <Chip
                    label={describeType(type)}
                    selected={type === filter.type}
                    onPress={() => onChange({ ...filter, type })}
                  />
                </View>
              ))}
            </Inline>
          </Column>
          <Column gap="xs">
            <AppText variant="label">{wording.month}</AppText>
            <Picker<string>
              accessibilityLabel={wording.month}
              selectedValue={filter.month ?? ANY}
              onValueChange={(month) => onChange({ ...filter, month: month === ANY ? undefined : month })}
              style={styles.picker}
              itemStyle={styles.item}
            >
              {[undefined, ...months].map((month) => (
                <Picker.Item key={month ?? ANY} label={describeMonth(month)} value={month ?? ANY} />
              ))}
            </Picker>
          </Column>
          <Button large label={wording.show} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  type: { flexGrow: 1, minWidth: '45%' },
  picker: {
    ...textStyles.input,
    minHeight: sizes.target,
    paddingHorizontal: gaps.md,
    color: colors.ink,
    backgroundColor: colors.card,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    borderRadius: radii.md,
  },
  item: { color: colors.ink },
});
