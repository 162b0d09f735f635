import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { isPassing } from '../../api/api-error';
import { useAction } from '../../api/use-action';
import type { Attempt } from '../../api/use-attempt';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';

interface Props extends ComponentProps<typeof Facts> {
  title: string;
  description?: string;
  warning?: string;
  confirmLabel: string;
  order: () => Attempt;
  onClose: () => void;
}

/** Shows what a change costs and when it starts, and orders it once confirmed. */
export function OrderSheet(props: Props) {
  const { title, description, facts, warning, confirmLabel, order, onClose } = props;
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const { run, isBusy, failure } = useAction(() =>
    order()
      .andTee(() => {
        showToast(t`Request sent.`);
        onClose();
      })
      // A refusal means that the screen is out of date, about the price for one.
      .orTee(({ code }) => isPassing(code) || queryClient.invalidateQueries()),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {description ? <Text tone="muted">{description}</Text> : null}
      <Facts facts={facts} />
      {warning !== undefined && <Notice mood="warning" text={warning} />}
      <FailureNotice failure={failure} />
      <Button needsNetwork label={confirmLabel} busy={isBusy} onPress={run} />
    </Sheet>
  );
}
