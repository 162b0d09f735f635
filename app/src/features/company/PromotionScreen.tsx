import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import { failureCode } from '../../api/api-error';
import { apiQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { DeepPanel, Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { AskInChat } from '../chat/AskInChat';
import { PromotionTerms } from './Promotions';

export function PromotionScreen({ route }: ScreenProps<'Promotion'>) {
  const { t } = useLingui();
  const query = useQuery(apiQuery('getPromotion', { params: route.params }));
  // A link to a promotion outlives it.
  const isGone = failureCode(query.error) === 'notFound';

  return (
    <Screen title={t`Promotion`} width="reading">
      {isGone ? (
        <Message
          icon={CalendarX}
          mood="muted"
          title={t`Not available`}
          text={t`This promotion has ended, or is not meant for your company.`}
        />
      ) : (
        <QueryView query={query} loading={<Skeleton heights={[160, 120]} />}>
          {(promotion) => (
            <>
              <DeepPanel>
                <Text variant="title" level={2}>
                  {promotion.title}
                </Text>
                <PromotionTerms promotion={promotion} />
              </DeepPanel>
              {promotion.body !== '' && (
                <Section>
                  <Text selectable>{promotion.body}</Text>
                </Section>
              )}
              <AskInChat question={t`Interested?`} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
