import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { POOL_LOW_PERCENT } from '@telecom/contract/features/company/rules';
import type { SharedPool } from '@telecom/contract/features/company/schemas';
import { formatPhone } from '@telecom/contract/phone';
import { formatData } from '@telecom/contract/quantity';

import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { UsageBar } from '../usage/UsageBar';

export function PoolSection({ pool: { usedMb, totalMb, heaviestLines } }: { pool: SharedPool }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Section title={t`Shared data pool`}>
      <Figure label={t`Data left`} value={formatData(Math.max(0, totalMb - usedMb))} />
      <UsageBar label={t`Data`} allowance={{ used: usedMb, total: totalMb }} format={formatData} />
      {heaviestLines.length > 0 && (
        <Stack gap="xs">
          <Text variant="label" tone="muted" level={3}>
            {t`Heaviest lines in their current cycle`}
          </Text>
          {heaviestLines.map(({ id, number, holderName, dataMb }) => (
            <Row
              key={id}
              title={formatPhone(number)}
              subtitle={holderName ?? undefined}
              trailing={<Text>{formatData(dataMb)}</Text>}
              onPress={() => navigation.navigate('Line', { lineId: id })}
            />
          ))}
        </Stack>
      )}
    </Section>
  );
}

/** For the top of Home, which is where the pool's alerts lead. */
export function PoolNotice({ pool: { usedMb, totalMb } }: { pool: SharedPool }) {
  const { t } = useLingui();
  if (totalMb === 0 || usedMb * 100 < totalMb * POOL_LOW_PERCENT) return null;
  if (usedMb >= totalMb)
    return <Notice mood="warning" text={t`No data is left in the shared pool.`} />;
  const percent = Math.floor((100 * usedMb) / totalMb);
  const left = formatData(totalMb - usedMb);
  return (
    <Notice mood="warning" text={t`The shared pool is ${percent}% used, with ${left} left.`} />
  );
}
