import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';
import { useFormatDate } from '../../i18n/use-format-date';
import type { ScreenProps } from '../../navigation/screen';
import { Figure } from '../../ui/Figure';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DeepPanel, Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AskInChat } from '../chat/AskInChat';
import { Stepper } from './Stepper';

const standings = {
  received: msg`We have your request. The technical check comes next.`,
  check: msg`We are checking how to connect this address.`,
  scheduled: msg`The activation is scheduled. Someone must be there to let the technician in.`,
  activated: msg`The line is active.`,
  cancelled: msg`This request was cancelled, so no line will be activated.`,
};

export function RequestScreen({ route }: ScreenProps<'FixedLineRequest'>) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const query = useQuery(apiQuery('getFixedLineRequest', { params: route.params }));

  return (
    <Screen refreshable title={t`Fixed-line request`} width="reading">
      <QueryView query={query} loading={<Skeleton heights={[160, 200]} />}>
        {(request) => (
          <>
            <DeepPanel>
              <Stack gap="xs">
                <Text variant="heading" level={2}>
                  {request.address}
                </Text>
                <Text tone="muted">{t(standings[request.step])}</Text>
              </Stack>
              {request.step === 'scheduled' && request.scheduledFor && (
                <Figure
                  label={t`Technician’s visit`}
                  value={formatDate(request.scheduledFor, 'day')}
                />
              )}
            </DeepPanel>
            <Section title={t`Progress`}>
              <Stepper request={request} />
            </Section>
            <AskInChat question={t`A question about this request?`} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
