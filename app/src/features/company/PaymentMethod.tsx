import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { PaymentMethod } from '@telecom/contract/features/company/schemas';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';

import { useUser } from '../../api/session';
import { useAction } from '../../api/use-action';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { FieldNote } from '../../ui/form/Input';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { openPortal } from '../accounts/open-portal';

const kinds = {
  directDebit: { name: msg`Direct debit`, icon: Landmark },
  card: { name: msg`Payment card`, icon: CreditCard },
  bankTransfer: { name: msg`Bank transfer`, icon: Landmark },
};

export function PaymentMethodSection({ method }: { method: PaymentMethod | null }) {
  const { t } = useLingui();
  return (
    <Section title={t`Payment method`} gap="sm">
      {method ? (
        <Row
          icon={kinds[method.kind].icon}
          title={t(kinds[method.kind].name)}
          subtitle={method.lastDigits ? `•••• ${method.lastDigits}` : undefined}
          trailing={
            method.valid ? (
              <Badge label={t`Valid`} mood="positive" />
            ) : (
              <Badge label={t`Not valid`} mood="danger" />
            )
          }
        />
      ) : (
        <Text tone="muted">{t`None is on record.`}</Text>
      )}
      <PortalButton variant="secondary" label={t`Change it on the portal`} />
    </Section>
  );
}

export function InvalidPaymentNotice() {
  const { t } = useLingui();
  return (
    <Notice
      mood="danger"
      text={t`Your payment method is not valid, so invoices cannot be charged to it.`}
      action={<PortalButton variant="quiet" label={t`Update it`} />}
    />
  );
}

function PortalButton(props: { label: string; variant: 'secondary' | 'quiet' }) {
  const { offerFamily } = useUser();
  const describeFailure = useDescribeFailure();
  const { run, isBusy, failure } = useAction(() => openPortal(offerFamily));
  return (
    <Stack gap="xs">
      <Button {...props} needsNetwork icon={ExternalLink} busy={isBusy} onPress={run} />
      <FieldNote error={failure && describeFailure(failure)} />
    </Stack>
  );
}
