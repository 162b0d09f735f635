import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';

export function NotFoundScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Screen title={t`Page not found`} width="reading">
      <Section>
        <Message
          icon={SearchX}
          title={t`There is nothing at this address`}
          text={t`The link may be mistyped or out of date.`}
        >
          <Button label={t`Back to the start`} onPress={() => navigation.goBack()} />
        </Message>
      </Section>
    </Screen>
  );
}
