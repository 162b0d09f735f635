import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { allowanceNames, type AllowanceName } from '@telecom/contract/features/offers/rules';
import { formatCount, formatData } from '@telecom/contract/quantity';

import { Badge } from '../../ui/Badge';
import { Facts } from '../../ui/Facts';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const wording = {
  dataMb: { label: msg`Data`, format: formatData },
  roamingDataMb: { label: msg`Of which abroad`, format: formatData },
  minutes: { label: msg`Minutes`, format: formatCount },
  sms: { label: msg`SMS`, format: formatCount },
};

interface Props {
  amounts: Record<AllowanceName, number | null>;
  tooSmall?: AllowanceName[];
}

export function Allowances({ amounts, tooSmall }: Props) {
  const { t } = useLingui();

  function describe(name: AllowanceName) {
    const amount = amounts[name];
    if (amount === null) return t`Unlimited`;
    return amount > 0 ? wording[name].format(amount) : t`Not included`;
  }

  return (
    <Facts
      facts={allowanceNames.map((name) => [
        t(wording[name].label),
        <Stack key={name} row gap="sm">
          {tooSmall?.includes(name) && <Badge label={t`Not enough`} mood="warning" />}
          <Text variant="strong">{describe(name)}</Text>
        </Stack>,
      ])}
    />
  );
}
