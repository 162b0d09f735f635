import { useLingui } from '@lingui/react/macro';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { OptionOrderType } from '@telecom/contract/features/offers/rules';
import type { Option, Plan } from '@telecom/contract/features/offers/schemas';
import { formatEuros } from '@telecom/contract/money';
import { useState } from 'react';

import { useFormatDate } from '../../i18n/use-format-date';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { OptionSheet } from './OptionSheet';
import { usePendingOrders } from './queries';

export function Options({ line, plan }: { line: LineSummary; plan: Plan }) {
  const { options, availableOptions, canChangeOptions } = plan;
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const pending = usePendingOrders(line.id).filter(({ type }) => type !== 'changeOffer');
  // The type is kept, so that a refresh cannot turn an open "activate" into a "deactivate".
  const [choice, choose] = useState<{ id: string; type: OptionOrderType }>();
  const chosen = [...options, ...availableOptions].find(({ id }) => id === choice?.id);
  const total = formatEuros(line.monthlyFeeCents);
  const isUpToManager = !canChangeOptions && line.kind === 'mobile' && line.status === 'active';

  function describePeriod({ activeFrom, activeUntil }: Plan['options'][number]) {
    const [start, end] = [activeFrom, activeUntil].map((day) => day && formatDate(day, 'date'));
    if (activeFrom > line.today) return t`Starts: ${start}`;
    return end ? t`Last day: ${end}` : t`Activated: ${start}`;
  }

  function row({ id, name, feeCents }: Option, type: OptionOrderType, subtitle: string) {
    const isPending = pending.some(({ targetId }) => targetId === id);
    const fee = formatEuros(feeCents);
    return (
      <Row
        key={id}
        title={name}
        subtitle={isPending ? t`Waiting for confirmation` : subtitle || undefined}
        trailing={<Text variant="label">{t`${fee}/month`}</Text>}
        onPress={canChangeOptions && !isPending ? () => choose({ id, type }) : undefined}
      />
    );
  }

  return (
    <>
      <Section title={t`Active options`} gap="sm">
        {options.map((option) => row(option, 'removeOption', describePeriod(option)))}
        <Text variant="caption" tone="muted">
          {options.length > 0
            ? t`Offer and options together: ${total} a month.`
            : t`This line has no options.`}
          {isUpToManager && ` ${t`To change options, ask your company’s manager.`}`}
        </Text>
      </Section>
      {availableOptions.length > 0 && (
        <Section title={t`Add an option`} gap="sm">
          {availableOptions.map((option) => row(option, 'addOption', option.description))}
        </Section>
      )}
      {choice && chosen && (
        <OptionSheet
          line={line}
          plan={plan}
          option={chosen}
          type={choice.type}
          onClose={() => choose(undefined)}
        />
      )}
    </>
  );
}
