import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import { roamingServices } from '@telecom/contract/features/abroad/rules';
import type { RoamingCountry } from '@telecom/contract/features/abroad/schemas';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { formatEuros } from '@telecom/contract/money';

import { useLanguage } from '../../i18n/language';
import { Badge } from '../../ui/Badge';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { DeepPanel, Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LineAllowance } from './LineAllowance';

interface Props {
  country: RoamingCountry;
  line?: UseQueryResult<LineSummary>;
}

export function CountryDetail({ country, line }: Props) {
  const language = useLanguage();
  return (
    <>
      <DeepPanel>
        <Stack>
          <Text variant="title" level={2}>
            {country.name[language]}
          </Text>
          <Text tone="muted">{country.zone.name[language]}</Text>
        </Stack>
        <Verdict country={country} line={line} />
      </DeepPanel>
      <Prices country={country} />
      <Networks country={country} />
    </>
  );
}

function Verdict({ country, line }: Props) {
  const { t } = useLingui();
  if (!country.zone.isIncluded) {
    return (
      <Notice
        mood="warning"
        text={t`Not included in your offer. Calls, SMS and data are charged at the prices below.`}
      />
    );
  }
  if (!line) {
    return (
      <Notice
        mood="positive"
        text={t`Offers apply here as in Italy, up to each line’s data allowance abroad.`}
      />
    );
  }
  return (
    <QueryView query={line} loading={<Skeleton heights={[64, 88]} />}>
      {(summary) => <LineAllowance line={summary} />}
    </QueryView>
  );
}

function Prices({ country: { zone, services } }: Props) {
  const { t } = useLingui();
  const price = (cents: number) => (cents === 0 ? t`Free` : formatEuros(cents));
  return (
    <Section title={zone.isIncluded ? t`Prices beyond the offer` : t`Prices`}>
      <Facts
        facts={[
          [t`Calls made, per minute`, services.includes('voice') && price(zone.callOutCents)],
          [t`Calls received, per minute`, services.includes('voice') && price(zone.callInCents)],
          [t`Each SMS`, services.includes('sms') && price(zone.smsCents)],
          [t`Each GB of data`, services.includes('data') && price(zone.dataGbCents)],
        ]}
      />
    </Section>
  );
}

function Networks({ country: { operators, services } }: Props) {
  const { t } = useLingui();
  const names = { voice: t`Calls`, sms: t`SMS`, data: t`Data`, '5G': '5G' };
  return (
    <Section title={t`Partner operators`}>
      <Text variant="strong">{operators.join(' · ')}</Text>
      <Stack row wrap gap="sm">
        {roamingServices.map((id) => {
          const service = names[id];
          return services.includes(id) ? (
            <Badge key={id} mood="positive" label={service} />
          ) : (
            <Badge key={id} mood="muted" label={t`${service}: not available`} />
          );
        })}
      </Stack>
    </Section>
  );
}
