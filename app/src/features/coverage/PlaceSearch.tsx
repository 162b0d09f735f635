import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Place } from '@telecom/contract/features/coverage/schemas';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { call } from '../../api/call';
import { apiQuery } from '../../api/queries';
import { SearchInput } from '../../ui/form/SearchInput';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { useIsWide } from '../../ui/theme';
import { formatPlace } from './spot';

export function PlaceSearch({ onChoose }: { onChoose: (place: Place) => void }) {
  const { t } = useLingui();
  const isWide = useIsWide();
  const [typed, setTyped] = useState('');
  const [answered, setAnswered] = useState('');

  function search(text: string) {
    setTyped(text);
    if (text !== answered) setAnswered('');
  }

  function choose(place: Place, q: string) {
    setAnswered(q);
    if (!isWide || Keyboard.isVisible()) Keyboard.dismiss();
    onChoose(place);
  }

  /** Enter can come before the suggestions for the last letters do. */
  async function chooseBest(q: string) {
    const [best] = await call('searchPlaces', { query: { q } }).unwrapOr([]);
    if (best) choose(best, q);
  }

  return (
    <Stack gap="sm">
      <SearchInput
        label={t`Town or address`}
        onSearch={search}
        onSubmitEditing={({ nativeEvent }) => void chooseBest(nativeEvent.text.trim())}
      />
      {typed !== '' && typed !== answered && (
        <Suggestions q={typed} onChoose={(place) => choose(place, typed)} />
      )}
    </Stack>
  );
}

function Suggestions({ q, onChoose }: { q: string; onChoose: (place: Place) => void }) {
  const { t } = useLingui();
  const query = useQuery({
    ...apiQuery('searchPlaces', { query: { q } }),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryView
      query={query}
      loading={<Skeleton heights={[76]} />}
      empty={<Notice mood="muted" text={t`No place found. Add the town, or check its spelling.`} />}
    >
      {(places) => (
        <Section gap="xs">
          {places.map((place) => (
            <Row
              key={formatPlace(place)}
              title={formatPlace(place)}
              onPress={() => onChoose(place)}
            />
          ))}
        </Section>
      )}
    </QueryView>
  );
}
