import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { LONGEST_LABEL, type RowProblem } from '@telecom/contract/features/holders/rules';
import type { ImportResult } from '@telecom/contract/features/holders/schemas';
import { formatPhone } from '@telecom/contract/phone';
import { formatCount } from '@telecom/contract/quantity';
import type { ReactNode } from 'react';

import { LongList } from '../../ui/LongList';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeHolder } from './describe';

const reasons: Record<RowProblem, MessageDescriptor> = {
  missingNumber: msg`Add the line’s number.`,
  damagedNumber: msg`The spreadsheet has dropped digits. Format the column as text and type the number again.`,
  invalidNumber: msg`This is not an Italian phone number.`,
  unknownNumber: msg`This is not one of your company’s lines.`,
  conflictingRows: msg`The number is listed more than once, with different values.`,
  damagedText: msg`The name or the cost centre is unreadable, or has turned into an error or a date.`,
  textTooLong: msg`The name or the cost centre is longer than ${LONGEST_LABEL} characters.`,
  tooManyCells: msg`The row has a cell beyond the last heading.`,
};

/** The rows that cannot be used, and then those that change a line. */
export function ImportRows({ result: { counts, problems, changes } }: { result: ImportResult }) {
  const { t } = useLingui();
  return (
    <>
      <Rows
        title={t`Unusable rows`}
        rows={problems}
        total={counts.unusable}
        nameOf={({ number }) => number || t`No number`}
      >
        {({ problem }) => (
          <Text variant="caption" tone="danger">
            {t(reasons[problem])}
          </Text>
        )}
      </Rows>
      <Rows
        title={t`Changes`}
        rows={changes}
        total={counts.changed}
        nameOf={({ number }) => formatPhone(number)}
      >
        {({ before, after }) => {
          const earlier = describeHolder(before);
          return (
            <>
              <Text>{describeHolder(after)}</Text>
              {earlier !== undefined && (
                <Text variant="caption" tone="muted">{t`Before: ${earlier}`}</Text>
              )}
            </>
          );
        }}
      </Rows>
    </>
  );
}

interface RowsProps<Row> {
  title: string;
  rows: Row[];
  total: number;
  nameOf: (row: Row) => string;
  children: (row: Row) => ReactNode;
}

function Rows<Row extends { row: number }>({
  title,
  rows,
  total,
  nameOf,
  children,
}: RowsProps<Row>) {
  const { t } = useLingui();
  const listed = formatCount(rows.length);
  const place = (row: number) => t`Row ${row}`;
  if (total === 0) return null;

  return (
    <Section title={title}>
      {total > rows.length && <Text tone="muted">{t`Only the first ${listed} are listed.`}</Text>}
      <LongList items={rows} shownAtFirst={10} moreLabel={t`Show more`}>
        {(item) => (
          <Stack key={item.row}>
            <Stack row wrap justify="space-between">
              <Text variant="strong">{nameOf(item)}</Text>
              <Text variant="caption" tone="muted">
                {place(item.row)}
              </Text>
            </Stack>
            {children(item)}
          </Stack>
        )}
      </LongList>
    </Section>
  );
}
