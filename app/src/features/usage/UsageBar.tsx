import { useLingui } from '@lingui/react/macro';
import type { Allowance } from '@telecom/contract/features/lines/schemas';

import { Badge } from '../../ui/Badge';
import { Meter } from '../../ui/Meter';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const RUNNING_LOW_FROM = 0.8;

interface Props {
  label: string;
  allowance: Allowance;
  format: (amount: number) => string;
}

export function UsageBar({ label, allowance, format }: Props) {
  const { t } = useLingui();
  const state = useAllowanceState(allowance);
  const used = format(allowance.used);
  const total = format(allowance.total ?? 0);
  const amount = allowance.total ? t`${used} of ${total}` : t`Used: ${used}`;

  return (
    <Stack gap="sm">
      <Stack row wrap justify="space-between" gap="xs">
        <Stack row gap="sm">
          <Text variant="strong">{label}</Text>
          {state && <Badge {...state} />}
        </Stack>
        <Text tone="muted">{amount}</Text>
      </Stack>
      {allowance.total ? (
        <Meter
          label={`${label}: ${amount}`}
          share={allowance.used / allowance.total}
          mood={state?.mood}
        />
      ) : null}
    </Stack>
  );
}

function useAllowanceState({ used, total }: Allowance) {
  const { t } = useLingui();
  if (total === null) return { label: t`Unlimited`, mood: 'positive' } as const;
  if (total === 0) return { label: t`Not included`, mood: 'muted' } as const;
  if (used >= total) return { label: t`Used up`, mood: 'danger' } as const;
  if (used >= total * RUNNING_LOW_FROM) return { label: t`Running low`, mood: 'warning' } as const;
  return undefined;
}
