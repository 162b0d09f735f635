import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@telecom/contract/phone';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { useUser } from '../../api/session';
import { SearchInput } from '../../ui/form/SearchInput';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { LineStatusBadge } from './LineStatus';
import { useLines } from './queries';

export default function LinesScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { companyName } = useUser();
  const [q, setQ] = useState('');
  const query = useLines({ q });

  const empty = q ? (
    <Message icon={SearchX} title={t`No line matches`} text={t`Try fewer digits.`} />
  ) : (
    <Message
      icon={Smartphone}
      title={t`No lines yet`}
      text={t`They appear here as soon as they are ordered.`}
    />
  );

  return (
    <Screen fixed refreshable title={t`Lines`} subtitle={companyName} width="reading">
      <SearchInput label={t`Search by number`} inputMode="tel" onSearch={setQ} />
      <PagedList query={query} empty={empty}>
        {(line) => (
          <Row
            icon={line.kind === 'mobile' ? Smartphone : Phone}
            title={formatPhone(line.number)}
            subtitle={line.offerName}
            trailing={<LineStatusBadge status={line.status} />}
            onPress={() => navigation.navigate('Line', { lineId: line.id })}
          />
        )}
      </PagedList>
    </Screen>
  );
}
