import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Plane from 'lucide-react-native/icons/plane';
import { ScrollView, StyleSheet } from 'react-native';

import { apiQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { space, useIsWide } from '../../ui/theme';
import { useChosenLineId } from '../sims/chosen-line';
import { CountryDetail } from './CountryDetail';
import { CountryList } from './CountryList';

/** The list, or the country in the address. A wide window shows them side by side. */
export function AbroadScreen({ route: { params }, navigation }: ScreenProps<'Abroad'>) {
  const { t } = useLingui();
  const isWide = useIsWide();
  const query = useQuery(apiQuery('getRoaming'));
  const line = useLineAbroad(params?.lineId);

  const iso2 = params?.iso2;
  const country = query.data?.countries.find((each) => each.iso2 === iso2?.toUpperCase());
  const showsList = isWide || !iso2;
  const detail = country ? (
    <CountryDetail country={country} line={line} />
  ) : (
    <NoCountry isUnknown={Boolean(iso2)} />
  );

  function choose(chosen: string) {
    if (isWide) navigation.setParams({ iso2: chosen });
    else navigation.navigate('Country', { lineId: params?.lineId, iso2: chosen });
  }

  return (
    <Screen fixed={showsList} title={t`Abroad`}>
      <QueryView query={query}>
        {({ countries }) =>
          showsList ? (
            <Stack row grow gap="xl" align="stretch">
              <CountryList
                countries={countries}
                openIso2={country?.iso2}
                typed={params?.q}
                onSearch={(text) => navigation.setParams({ q: text || undefined })}
                onChoose={choose}
              />
              {isWide && (
                <ScrollView tabIndex={0} style={styles.pane} contentContainerStyle={styles.detail}>
                  {detail}
                </ScrollView>
              )}
            </Stack>
          ) : (
            detail
          )
        }
      </QueryView>
    </Screen>
  );
}

/** Read with the list, so that it too is at hand offline. A manager may have no line in mind. */
function useLineAbroad(askedFor: string | undefined) {
  const chosen = useChosenLineId();
  const lineId = askedFor ?? chosen ?? '';
  const query = useQuery({
    ...apiQuery('getLine', { params: { lineId } }),
    enabled: lineId !== '',
  });
  return lineId === '' ? undefined : query;
}

function NoCountry({ isUnknown }: { isUnknown: boolean }) {
  const { t } = useLingui();
  return isUnknown ? (
    <Message
      icon={Globe}
      mood="warning"
      title={t`No roaming in this country`}
      text={t`We have no partner network there, so your SIM will not work.`}
    />
  ) : (
    <Message
      icon={Plane}
      title={t`Where are you going?`}
      text={t`Choose a country to see what is included and what it costs.`}
    />
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1.5, flexBasis: 0 },
  detail: { gap: space.lg, paddingBottom: space.xxl },
});
