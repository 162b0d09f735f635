import { useLingui } from '@lingui/react/macro';
import { searchCountries } from '@telecom/contract/features/abroad/matching';
import type { RoamingCountry } from '@telecom/contract/features/abroad/schemas';
import SearchX from 'lucide-react-native/icons/search-x';
import { FlatList, StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/language';
import { SearchInput } from '../../ui/form/SearchInput';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Row';
import { useSectionInset } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { radius, space, useColors } from '../../ui/theme';

interface Props {
  countries: RoamingCountry[];
  openIso2?: string;
  typed?: string;
  onSearch: (text: string) => void;
  onChoose: (iso2: string) => void;
}

export function CountryList({ countries, openIso2, typed = '', onSearch, onChoose }: Props) {
  const { t } = useLingui();
  const language = useLanguage();
  const colors = useColors();
  const paddingHorizontal = useSectionInset();
  const collator = new Intl.Collator(language);
  const inOrder = [...countries].sort((a, b) =>
    collator.compare(a.name[language], b.name[language]),
  );

  return (
    <Stack grow gap="lg">
      <SearchInput
        label={t`Country`}
        placeholder={t`Where to?`}
        defaultValue={typed}
        onSearch={onSearch}
      />
      <View style={[styles.list, { backgroundColor: colors.surface }]}>
        <FlatList
          // Each search starts from the top.
          key={typed}
          tabIndex={0}
          data={searchCountries(inOrder, typed, language)}
          keyExtractor={({ iso2 }) => iso2}
          renderItem={({ item: { iso2, name, zone } }) => (
            <Row
              title={name[language]}
              subtitle={zone.name[language]}
              isOpen={iso2 === openIso2}
              onPress={() => onChoose(iso2)}
            />
          )}
          ListEmptyComponent={
            <Message
              icon={SearchX}
              title={t`No country matches`}
              text={t`Check the spelling. A foreign country that is not listed has no roaming.`}
            />
          }
          contentContainerStyle={{ paddingHorizontal, paddingVertical: space.sm }}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: space.lg, borderRadius: radius.section, overflow: 'hidden' },
});
