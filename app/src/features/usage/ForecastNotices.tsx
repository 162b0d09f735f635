import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { dataEndsOn, renewalShortfallCents } from '@telecom/contract/features/usage/rules';
import { formatEuros } from '@telecom/contract/money';

import { useFormatDate } from '../../i18n/use-format-date';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** What will go wrong by the renewal if nothing changes. Mostly, nothing. */
export function ForecastNotices({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const endsOn = dataEndsOn(line);
  const shortfallCents = renewalShortfallCents(line);
  const day = endsOn && formatDate(endsOn, 'fullDay');
  const renewal = formatDate(line.renewsOn, 'fullDay');
  const missing = formatEuros(shortfallCents);

  return (
    <>
      {day && (
        <Notice
          mood="warning"
          text={t`At this pace your data ends on ${day}.`}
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
