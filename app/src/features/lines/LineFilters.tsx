import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { lineStatuses } from '@telecom/contract/features/lines/rules';
import type { LineFilter } from '@telecom/contract/features/lines/schemas';
import { useEffect, useRef, useState } from 'react';

import { Chips } from '../../ui/Chips';
import { SearchInput } from '../../ui/form/SearchInput';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { CostCentreFilter } from '../holders/CostCentreFilter';

interface Props {
  filter: LineFilter;
  onChange: (changes: LineFilter) => void;
}

const statusNames = {
  active: msg({ message: 'Active', context: 'lines' }),
  suspended: msg({ message: 'Suspended', context: 'lines' }),
  pendingActivation: msg`Being activated`,
  ceased: msg({ message: 'Ceased', context: 'lines' }),
};

const half = { flexGrow: 1, flexBasis: 240 };

export function LineFilters({ filter, onChange }: Props) {
  const { t } = useLingui();
  return (
    <Stack gap="md">
      <Stack row wrap gap="md" align="flex-end">
        <Stack style={half}>
          <LineSearch filter={filter} onChange={onChange} />
        </Stack>
        <Stack style={half}>
          <Segmented<LineFilter['kind']>
            label={t`Kind of line`}
            choices={[
              { value: undefined, label: t({ message: 'All', context: 'lines' }) },
              { value: 'mobile', label: t({ message: 'Mobile', context: 'lines' }) },
              { value: 'fixed', label: t({ message: 'Fixed', context: 'lines' }) },
            ]}
            value={filter.kind}
            onChange={(kind) => onChange({ kind })}
          />
        </Stack>
      </Stack>
      <Chips
        scrolls
        label={t`Status`}
        choices={[
          { value: undefined, label: t`Any status` },
          ...lineStatuses.map((value) => ({ value, label: t(statusNames[value]) })),
        ]}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <CostCentreFilter
        value={filter.costCentre}
        onChange={(costCentre) => onChange({ costCentre })}
      />
    </Stack>
  );
}

/** The box keeps its own text, so it starts afresh when something else changes the search. */
function LineSearch({ filter: { q = '' }, onChange }: Props) {
  const { t } = useLingui();
  const typed = useRef(q);
  const [restarts, setRestarts] = useState(0);

  useEffect(() => {
    if (q !== typed.current) setRestarts((count) => count + 1);
    typed.current = q;
  }, [q]);

  function search(text: string) {
    typed.current = text;
    if (text !== q) onChange({ q: text || undefined });
  }

  return (
    <SearchInput
      key={restarts}
      label={t`Search by name, number or ICCID`}
      defaultValue={q}
      onSearch={search}
    />
  );
}
