import { useLingui } from '@lingui/react/macro';
import type { Cycle } from '@telecom/contract/features/usage/schemas';

import { useFormatDate } from '../../i18n/use-format-date';
import { Chips } from '../../ui/Chips';

interface Props {
  cycles: Cycle[];
  /** The cycle on screen, which a link may have chosen from outside `cycles`. */
  shown: Cycle;
  month: string;
  onChange: (month: string) => void;
}

export function CycleFilter({ cycles, shown, month, onChange }: Props) {
  const { t } = useLingui();
  const formatDate = useFormatDate();

  function toChoice({ month: value, startsOn, endsOn }: Cycle, style: 'shortDay' | 'date') {
    const label = startsOn.endsWith('-01')
      ? formatDate(startsOn, 'month')
      : `${formatDate(startsOn, 'shortDay')} – ${formatDate(endsOn, style)}`;
    return { value, label };
  }

  const choices = cycles.map((cycle) => toChoice(cycle, 'shortDay'));
  if (!cycles.some((cycle) => cycle.month === shown.month)) choices.push(toChoice(shown, 'date'));
  return <Chips scrolls label={t`Month`} choices={choices} value={month} onChange={onChange} />;
}
