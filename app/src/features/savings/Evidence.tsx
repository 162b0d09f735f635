import { useLingui } from '@lingui/react/macro';
import {
  allowanceNames,
  exceededBy,
  type AllowanceName,
} from '@telecom/contract/features/offers/rules';
import type { Saving } from '@telecom/contract/features/savings/schemas';
import { formatCount, formatData } from '@telecom/contract/quantity';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormatDate } from '../../i18n/use-format-date';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useColors, useTextScale } from '../../ui/theme';

/** With large text, the table slides sideways rather than break its figures. */
const LEAST_COLUMN_WIDTH = 54;

/** What the line used in each cycle, beside what the offer that it would be left with includes. */
export function Evidence({ saving }: { saving: Saving }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { kind, cycles, offer, cheaperOffer } = saving;
  const included = cheaperOffer ?? offer;
  const leansOnOptions = cycles.some(
    ({ usage }) => usage && exceededBy(included, usage).length > 0,
  );
  const labels = { dataMb: t`Data`, roamingDataMb: t`Abroad`, minutes: t`Minutes`, sms: t`SMS` };

  function describe(name: AllowanceName, amount: number | null | undefined) {
    if (amount === null) return t`Unlimited`;
    if (amount === undefined) return '–';
    return name.endsWith('Mb') ? formatData(amount) : formatCount(amount);
  }

  const columns = [
    ...cycles.map(({ startsOn, endsOn, usage }) => ({
      title: `${formatDate(startsOn, 'shortDay')}–\n${formatDate(endsOn, 'shortDay')}`,
      amounts: usage,
    })),
    ...(kind === 'idleLine' ? [] : [{ title: t`Included`, amounts: included }]),
  ];
  const width = (columns.length + 1) * LEAST_COLUMN_WIDTH * useTextScale();

  return (
    <Stack gap="sm">
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <View
          role="table"
          style={{ flexGrow: 1, width }}
          aria-label={t`Usage in the last three cycles`}
        >
          <TableRow isHeader cells={[t`Cycle`, ...columns.map(({ title }) => title)]} />
          {allowanceNames.map((name) => (
            <TableRow
              key={name}
              cells={[
                labels[name],
                ...columns.map(({ amounts }) => describe(name, amounts?.[name])),
              ]}
            />
          ))}
        </View>
      </ScrollView>
      {leansOnOptions && (
        <Text
          variant="caption"
          tone="muted"
        >{t`The options that stay on the line cover the rest.`}</Text>
      )}
    </Stack>
  );
}

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }) {
  const colors = useColors();
  return (
    <Stack row role="row" align="flex-end" style={[styles.row, { borderColor: colors.line }]}>
      {cells.map((cell, column) => (
        <View key={column} role={isHeader ? 'columnheader' : 'cell'} style={styles.cell}>
          <Text
            variant={isHeader ? 'micro' : 'caption'}
            tone={isHeader || column === 0 ? 'muted' : 'ink'}
            align={column > 0 ? 'right' : undefined}
          >
            {cell}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, borderBottomWidth: 1 },
  cell: { flex: 1 },
});
