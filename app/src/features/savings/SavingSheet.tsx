import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { Saving } from '@telecom/contract/features/savings/schemas';
import { formatEuros } from '@telecom/contract/money';
import { useState } from 'react';

import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeLine } from '../holders/describe';
import { AskAgentButton, KeepButton } from './choices';
import { Evidence } from './Evidence';
import { SavingOrderSheet } from './SavingOrderSheet';
import { headline, reason } from './words';

interface Props {
  saving: Saving;
  onClose: () => void;
}

/** A finding's evidence, and what can be done about it. */
export function SavingSheet({ saving, onClose }: Props) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [isOrdering, setOrdering] = useState(false);
  if (isOrdering) return <SavingOrderSheet saving={saving} onClose={onClose} />;

  function openLine() {
    onClose();
    navigation.navigate('Line', { lineId: saving.lineId });
  }

  return (
    <Sheet title={t(headline(saving))} onClose={onClose}>
      <Stack gap="xs">
        <Figure label={t`Saving a year`} value={formatEuros(saving.yearlyCents)} />
        <Row title={describeLine(saving.number, saving.holderName)} onPress={openLine} />
      </Stack>
      <Text>{t(reason(saving))}</Text>
      <Evidence saving={saving} />
      {saving.isOrdered ? (
        <Notice mood="accent" text={t`A change is waiting for our confirmation.`} />
      ) : (
        <Stack gap="sm">
          {saving.canOrder ? (
            <Button
              needsNetwork
              label={saving.option ? t`Deactivate` : t`Change offer`}
              onPress={() => setOrdering(true)}
            />
          ) : (
            <AskAgentButton saving={saving} onClose={onClose} />
          )}
          <KeepButton saving={saving} onClose={onClose} />
        </Stack>
      )}
    </Sheet>
  );
}
