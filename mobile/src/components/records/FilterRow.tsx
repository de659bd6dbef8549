import { latestMonths, ORDER_KINDS } from '@home-nursing/domain';
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, LinkRow, Sheet } from '@/src/components/shared';
import { AppText, colors, Column, gaps, radii, sizes, textStyles } from '@/src/design-system';
import { formatMonth } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { RecordFilter } from '@/src/services/records';

const wording = words.records.list;
const MONTHS_OFFERED = 60;

interface FilterPickerProps<Value> {
  label: string;
  anyLabel: string;
  options: readonly Value[];
  describe: (value: Value) => string;
  chosen: Value | undefined;
  onChoose: (value: Value | undefined) => void;
}

function FilterPicker<Value extends string>(props: FilterPickerProps<Value>): ReactElement {
  const { label, anyLabel, options, describe, chosen, onChoose } = props;
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Picker<string>
        accessibilityLabel={label}
        selectedValue={chosen ?? 'any'}
        onValueChange={(picked) => onChoose(options.find((option) => option === picked))}
        style={styles.picker}
        itemStyle={styles.item}
      >
        <Picker.Item label={anyLabel} value="any" />
        {options.map((option) => (
          <Picker.Item key={option} label={describe(option)} value={option} />
        ))}
      </Picker>
    </Column>
  );
}

interface FilterRowProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

export function FilterRow({ filter, onChange }: FilterRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const [months] = useState(() => latestMonths(Date.now(), MONTHS_OFFERED).reverse());
  const monthText = filter.month ? formatMonth(filter.month) : wording.allMonths;
  const typeText = filter.type ? words.common.orderKind[filter.type] : wording.allTypes;
  return (
    <>
      <LinkRow
        icon="filter"
        title={wording.filter}
        detail={`${monthText} · ${typeText}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={wording.filter} onClose={() => setOpen(false)}>
          <FilterPicker
            label={wording.month}
            anyLabel={wording.allMonths}
            options={months}
            describe={formatMonth}
            chosen={filter.month}
            onChoose={(month) => onChange({ ...filter, month })}
          />
          <FilterPicker
            label={wording.type}
            anyLabel={wording.allTypes}
            options={ORDER_KINDS}
            describe={(kind) => words.common.orderKind[kind]}
            chosen={filter.type}
            onChoose={(type) => onChange({ ...filter, type })}
          />
          <Button label={wording.show} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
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
