import { useLingui } from '@lingui/react/macro';
import type { Company } from '@telecom/contract/features/company/schemas';

import { DeepPanel } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';

export function CompanyCard({ company }: { company: Company }) {
  const { t } = useLingui();
  const details = [
    [t`VAT number`, company.vatNumber],
    [t`Billing account`, company.billingAccount],
  ];
  return (
    <DeepPanel>
      <Text variant={useIsWide() ? 'title' : 'heading'} level={2}>
        {company.name}
      </Text>
      <Stack row wrap gap="xl">
        {details.map(([name, value]) => (
          <Stack key={name}>
            <Text variant="label" tone="muted">
              {name}
            </Text>
            <Text variant="strong" selectable>
              {value}
            </Text>
          </Stack>
        ))}
      </Stack>
    </DeepPanel>
  );
}
