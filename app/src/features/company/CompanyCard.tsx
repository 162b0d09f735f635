import { useLingui } from '@lingui/react/macro';
import type { Company } from '@telecom/contract/features/company/schemas';

import { DeepPanel } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useIsWide } from '../../ui/theme';
import { Shortcuts } from './Shortcuts';

export function CompanyCard({ company }: { company: Company }) {
  const { t } = useLingui();
  const isWide = useIsWide();
  const details = [
    [t`VAT number`, company.vatNumber],
    [t`Billing account`, company.billingAccount],
  ];
  return (
    <DeepPanel>
      <Stack row={isWide} gap="xl">
        <Stack grow={isWide} gap="md">
          <Text variant={isWide ? 'title' : 'heading'} level={2}>
            {company.name}
          </Text>
          <Stack row wrap style={{ rowGap: space.sm, columnGap: space.xl }}>
            {details.map(([name, value]) => (
              <Stack key={name} style={{ flexShrink: 1 }}>
                <Text variant="label" tone="muted">
                  {name}
                </Text>
                <Text variant="strong" selectable>
                  {value}
                </Text>
              </Stack>
            ))}
          </Stack>
        </Stack>
        <Stack grow={isWide}>
          <Shortcuts />
        </Stack>
      </Stack>
    </DeepPanel>
  );
}
