import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { Promotion } from '@telecom/contract/features/company/schemas';

import { useFormatDate } from '../../i18n/use-format-date';
import { Badge } from '../../ui/Badge';
import { Carousel } from '../../ui/Carousel';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Tile } from '../../ui/Tile';

export function Promotions({ promotions }: { promotions: Promotion[] }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Carousel
      title={t`Promotions`}
      previousLabel={t`Previous promotion`}
      nextLabel={t`Next promotion`}
    >
      {promotions.map((promotion) => (
        <Tile
          key={promotion.id}
          onPress={() => navigation.navigate('Promotion', { promotionId: promotion.id })}
        >
          <Stack gap="xs" style={{ flexGrow: 1, paddingBottom: space.sm }}>
            <Text variant="strong" tone="accent">
              {promotion.title}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {promotion.body}
            </Text>
          </Stack>
          <PromotionTerms promotion={promotion} />
        </Tile>
      ))}
    </Carousel>
  );
}

export function PromotionTerms({ promotion }: { promotion: Promotion }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const day = formatDate(promotion.validUntil, 'date');
  return (
    <Stack row wrap gap="sm">
      <Text variant="caption" tone="muted">{t`Last day: ${day}`}</Text>
      {promotion.isReserved && <Badge label={t`Just for you`} mood="accent" />}
    </Stack>
  );
}
