import { useLingui } from '@lingui/react/macro';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import { formatCount } from '@telecom/contract/quantity';
import type { Output } from '@telecom/contract/schemas';

import { Facts } from '../../../ui/Facts';
import { Section } from '../../../ui/Section';
import { LineStatusBadge } from '../../lines/LineStatus';

export function CustomerSummary({ customer }: { customer: Output<'getChatCustomer'> }) {
  const { t } = useLingui();
  const { invoices, lines } = customer;
  return (
    <>
      <Section title={customer.companyName}>
        <Facts
          facts={[
            [t`Writes as`, customer.role === 'manager' ? t`Manager` : t`Employee`],
            [t`VAT number`, customer.vatNumber],
            [t`Billing account`, customer.billingAccount],
            [t`Offer family`, customer.offerFamily],
            [
              t`Unpaid invoices`,
              invoices && `${formatCount(invoices.unpaid)} · ${formatEuros(invoices.dueCents)}`,
            ],
            [t`Overdue invoices`, invoices && formatCount(invoices.overdue)],
          ]}
        />
      </Section>
      {lines.map(({ number, status, offerName, creditCents }) => (
        <Section
          key={number}
          title={formatPhone(number)}
          aside={<LineStatusBadge status={status} />}
        >
          <Facts
            facts={[
              [t`Offer`, offerName],
              [t`Credit`, creditCents !== null && formatEuros(creditCents)],
            ]}
          />
        </Section>
      ))}
    </>
  );
}
