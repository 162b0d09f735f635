import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { Saving } from '@telecom/contract/features/savings/schemas';
import { formatEuros } from '@telecom/contract/money';
import { useState } from 'react';

import { call } from '../../api/call';
import { useAction } from '../../api/use-action';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { nameLine } from '../spend/words';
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
        <Row title={nameLine(saving)} onPress={openLine} />
      </Stack>
      <Text>{t(reason(saving))}</Text>
      <Evidence saving={saving} />
      {saving.isOrdered ? (
        <Notice mood="accent" text={t`A change is waiting for our confirmation.`} />
      ) : (
        <Stack gap="sm">
          {saving.canOrder && (
            <Button
              label={saving.option ? t`Remove the option` : t`Change offer`}
              onPress={() => setOrdering(true)}
            />
          )}
          <KeepButton saving={saving} onClose={onClose} />
        </Stack>
      )}
    </Sheet>
  );
}

function KeepButton({ saving: { lineId, kind, option, isKept }, onClose }: Props) {
  const { t } = useLingui();
  const { run, ...state } = useAction(() =>
    call('keepAsItIs', {
      params: { lineId },
      body: { kind, optionId: option?.id, isKept: !isKept },
    }).andTee(() => {
      showToast(
        isKept ? t`It is among the savings again.` : t`Kept. It is no longer in the total.`,
      );
      onClose();
    }),
  );
  return (
    <SubmitButton
      variant="quiet"
      form={{ ...state, submit: run }}
      label={isKept ? t`Count it as a saving again` : t`Keep as it is`}
    />
  );
}
