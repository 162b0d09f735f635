import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { dataEndsOn, renewalShortfallCents } from '@telecom/contract/features/usage/rules';
import { formatEuros } from '@telecom/contract/money';

import { useFormatDate } from '../../i18n/use-format-date';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** What will not last until the renewal if nothing changes. Mostly, nothing. */
export function ForecastNotices({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const endsOn = dataEndsOn(line);
  const shortfallCents = renewalShortfallCents(line);
  const day = endsOn && formatDate(endsOn, 'fullDay');
  const renewal = formatDate(line.renewsOn, 'fullDay');
  const missing = formatEuros(shortfallCents);
  const { used, total } = line.usage.data;
  const hasRunOut = line.status === 'active' && used >= (total || Infinity);

  return (
    <>
      {(day || hasRunOut) && (
        <Notice
          mood="warning"
          text={
            day
              ? t`At this pace your data ends on ${day}.`
              : t`No data is left until the renewal on ${renewal}.`
          }
          action={
            <Button
              variant="quiet"
              label={t`See options`}
              onPress={() => navigation.navigate('Offer', { lineId: line.id })}
            />
          }
        />
      )}
      {shortfallCents > 0 && (
        <Notice
          mood="warning"
          text={t`Your credit will not cover the renewal on ${renewal}: it is ${missing} short.`}
        />
      )}
    </>
  );
}
