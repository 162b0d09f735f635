import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';
import UserRound from 'lucide-react-native/icons/user-round';

import { call } from '../../api/call';
import { useFormatDate } from '../../i18n/use-format-date';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { EndLinkButton } from './EndLinkButton';
import { useLinkers } from './queries';

export function Linkers() {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  return (
    <Section title={t`Who has linked your SIM`} gap="sm">
      <QueryView
        query={useLinkers()}
        loading={<Skeleton heights={[48]} />}
        empty={
          <Text tone="muted">{t`Nobody. Only you and your company’s managers see your line.`}</Text>
        }
      >
        {(linkers) =>
          linkers.map(({ id: linkerId, number, linkedAt }) => {
            const date = formatDate(linkedAt, 'date');
            return (
              <Row
                key={linkerId}
                icon={UserRound}
                title={formatPhone(number)}
                subtitle={t`Since ${date}`}
                trailing={
                  <EndLinkButton
                    number={formatPhone(number)}
                    consequence={t`This colleague will no longer see or manage your line.`}
                    endLink={() => call('removeLinker', { params: { linkerId } })}
                  />
                }
              />
            );
          })
        }
      </QueryView>
    </Section>
  );
}
