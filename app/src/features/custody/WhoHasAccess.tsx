import { useLingui } from '@lingui/react/macro';
import type { LineAccess } from '@telecom/contract/features/custody/schemas';
import { formatPhone } from '@telecom/contract/phone';
import Link from 'lucide-react-native/icons/link';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';

import { useFormatDate } from '../../i18n/use-format-date';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function WhoHasAccess({ logins }: Pick<LineAccess, 'logins'>) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  return (
    <Section title={t`Who has access`} gap="sm">
      {logins.map(({ isHolder, number, name, since }) => {
        const date = formatDate(since, 'date');
        return (
          <Row
            key={number}
            icon={isHolder ? UserRound : Link}
            title={name ?? formatPhone(number)}
            subtitle={isHolder ? t`Holder, registered on ${date}` : t`Linked this SIM on ${date}`}
          />
        );
      })}
      <Row icon={UsersRound} title={t`The company’s managers`} subtitle={t`Always`} />
    </Section>
  );
}
