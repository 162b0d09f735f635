import { useLingui } from '@lingui/react/macro';
import { dataLeftAbroad } from '@telecom/contract/features/abroad/rules';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { formatData } from '@telecom/contract/quantity';

import { useFormatDate } from '../../i18n/use-format-date';
import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { describeLine } from '../holders/describe';
import { LineStatusNotice } from '../lines/LineStatus';

/** What a line's offer gives in an included zone. */
export function LineAllowance({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const left = dataLeftAbroad(line.usage);
  const number = describeLine(line.number, line.holderName);
  const day = formatDate(line.renewsOn, 'shortDay');

  if (line.status !== 'active') return <LineStatusNotice status={line.status} />;
  if (line.usage.roamingData.total === 0) {
    return (
      <Notice
        mood="warning"
        text={t`The offer of ${number} includes no data abroad, so data is charged at the price below. Minutes and SMS count as in Italy.`}
      />
    );
  }
  return (
    <>
      {left === 0 ? (
        <Notice
          mood="warning"
          text={t`Your data abroad is used up. More is charged at the price below.`}
        />
      ) : (
        <Notice
          mood="positive"
          text={t`Included in your offer. Minutes and SMS count as in Italy.`}
        />
      )}
      <Figure
        large
        label={t`Data left abroad`}
        value={left === null ? t`Unlimited` : formatData(left)}
        note={`${number}\n${t`Renews on ${day}`}`}
      />
    </>
  );
}
