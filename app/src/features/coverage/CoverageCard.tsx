import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { technologies } from '@telecom/contract/features/coverage/rules';
import type { Output } from '@telecom/contract/schemas';
import type { ReactNode } from 'react';

import { failureCode } from '../../api/api-error';
import { apiQuery } from '../../api/queries';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { DeepPanel } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Signal } from './Signal';
import { formatPlace, type Spot } from './spot';

/** It keeps its shape while it has no answer, so that the map below does not jump at a tap. */
export function CoverageCard({ spot }: { spot: Spot | null }) {
  const { t } = useLingui();
  return (
    <DeepPanel>
      <Stack gap="md" role="status" aria-live="polite">
        {spot ? (
          <Answer spot={spot} />
        ) : (
          <>
            <Heading title={t`Where do you need signal?`} note={t`Search, or tap the map.`} />
            <Signals />
          </>
        )}
      </Stack>
    </DeepPanel>
  );
}

function Answer({ spot }: { spot: Spot }) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const input = { query: { lat: spot.lat, lng: spot.lng } };
  const coverage = useQuery(apiQuery('getCoverage', input));
  const nearest = useQuery({
    ...apiQuery('getNearestPlace', input),
    enabled: spot.from !== 'search',
  });

  const place = nearest.data?.place && formatPlace(nearest.data.place);
  const whereabouts = place ? t`Near ${place}` : `${spot.lat.toFixed(4)}, ${spot.lng.toFixed(4)}`;
  const titles = { map: t`Point on the map`, location: t`Your location` };
  const heading =
    spot.from === 'search'
      ? { title: formatPlace(spot), note: t`In the centre. Tap the map to refine.` }
      : { title: titles[spot.from], note: whereabouts };

  return (
    <>
      <Heading {...heading}>{coverage.isPending && <Spinner />}</Heading>
      {failureCode(coverage.error) === 'outsideCoverageData' ? (
        <Notice mood="muted" text={describeFailure('outsideCoverageData')} />
      ) : (
        <QueryView query={coverage} loading={<Signals />}>
          {(results) => <Signals results={results} />}
        </QueryView>
      )}
    </>
  );
}

function Heading({ title, note, children }: { title: string; note: string; children?: ReactNode }) {
  return (
    <Stack row gap="sm">
      <Stack grow>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

function Signals({ results }: { results?: Output<'getCoverage'> }) {
  return (
    <Stack row wrap gap="md">
      {technologies.map((tech) => (
        <Signal key={tech} tech={tech} quality={results?.find((of) => of.tech === tech)?.quality} />
      ))}
    </Stack>
  );
}
