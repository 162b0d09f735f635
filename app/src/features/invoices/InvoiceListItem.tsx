import { useLingui } from '@lingui/react/macro';
import type { Invoice } from '@telecom/contract/features/invoices/schemas';
import { formatEuros } from '@telecom/contract/money';
import { StyleSheet, View } from 'react-native';

import { useFormatDate } from '../../i18n/use-format-date';
import { useIsCramped } from '../../ui/pane';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors, useIsWide } from '../../ui/theme';
import { InvoiceBadge } from './InvoiceBadge';

interface Props {
  invoice: Invoice;
  isSelected?: boolean;
  onPress: () => void;
}

export function InvoiceListItem({ invoice, isSelected, onPress }: Props) {
  const { t } = useLingui();
  const colors = useColors();
  const formatDate = useFormatDate();
  const separator = useIsWide() ? ' · ' : '\n';
  const issued = formatDate(invoice.issuedAt, 'date');
  const due = formatDate(invoice.dueAt, 'shortDay');

  return (
    <View
      aria-current={isSelected}
      style={[styles.item, isSelected && { backgroundColor: colors.accentSoft }]}
    >
      <Row
        title={invoice.number}
        subtitle={invoice.amountCents > 0 ? issued + separator + t`Due ${due}` : issued}
        trailing={
          <Stack gap="xs" align={useIsCramped() ? 'flex-start' : 'flex-end'}>
            <Text variant="strong">{formatEuros(invoice.amountCents)}</Text>
            <InvoiceBadge invoice={invoice} />
          </Stack>
        }
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, borderRadius: radius.section },
});
