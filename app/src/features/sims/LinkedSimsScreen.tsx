import { useLingui } from '@lingui/react/macro';
import { MAX_SIMS_PER_LOGIN } from '@telecom/contract/features/sims/rules';
import type { SimLink } from '@telecom/contract/features/sims/schemas';
import { formatPhone } from '@telecom/contract/phone';
import CardSim from 'lucide-react-native/icons/card-sim';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { call } from '../../api/call';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { LineStatusBadge } from '../lines/LineStatus';
import { AddSimSheet } from './AddSimSheet';
import { EndLinkButton } from './EndLinkButton';
import { Linkers } from './Linkers';
import { useSimLinks } from './queries';

export function LinkedSimsScreen() {
  const { t } = useLingui();
  const query = useSimLinks();
  return (
    <Screen refreshable title={t`Linked SIMs`} width="reading">
      <Section title={t`Your SIMs`}>
        <QueryView query={query}>
          {(links) => (
            <>
              <Stack gap="xs">
                {links.map((link) => (
                  <SimRow key={link.lineId} {...link} />
                ))}
              </Stack>
              <AddSim isFull={links.length >= MAX_SIMS_PER_LOGIN} />
            </>
          )}
        </QueryView>
      </Section>
      <Linkers />
    </Screen>
  );
}

function SimRow({ lineId, offerName, status, isPrimary, ...link }: SimLink) {
  const { t } = useLingui();
  const number = formatPhone(link.number);
  const end = isPrimary ? (
    <Badge label={t`Primary`} mood="accent" />
  ) : (
    <EndLinkButton
      number={number}
      consequence={t`The line keeps working, but you no longer see it here. To link it again you need a new code.`}
      endLink={() => call('unlinkSim', { params: { lineId } })}
    />
  );
  return (
    <Row
      icon={CardSim}
      title={number}
      subtitle={[link.holderName, offerName].filter(Boolean).join('\n')}
      trailing={
        <Stack row gap="sm">
          {status !== 'active' && <LineStatusBadge status={status} />}
          {end}
        </Stack>
      }
    />
  );
}

function AddSim({ isFull }: { isFull: boolean }) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const isWide = useIsWide();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Text variant="caption" tone="muted">
        {isFull
          ? describeFailure('simLimitReached')
          : t`Link up to two more of your company’s SIMs, such as your tablet’s, and switch between them on Home.`}
      </Text>
      <Stack row={isWide}>
        <Button
          needsNetwork
          icon={Plus}
          label={t`Add SIM`}
          disabled={isFull}
          onPress={() => setAdding(true)}
        />
      </Stack>
      {isAdding && <AddSimSheet onClose={() => setAdding(false)} />}
    </>
  );
}
