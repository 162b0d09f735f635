import type { Faq } from '@telecom/contract/features/help/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ScreenButton } from './ScreenButton';

interface Props {
  title: string;
  faqs: Faq[];
  opensFirst?: boolean;
}

/** Questions whose answers open in place. */
export function FaqSection({ title, faqs, opensFirst = false }: Props) {
  return (
    <Section title={title} gap="sm">
      <Stack>
        {faqs.map((faq, index) => (
          <FaqRow key={faq.id} faq={faq} startsOpen={opensFirst && index === 0} />
        ))}
      </Stack>
    </Section>
  );
}

function FaqRow({ faq, startsOpen }: { faq: Faq; startsOpen: boolean }) {
  const [isOpen, setOpen] = useState(startsOpen);
  const colors = useColors();

  return (
    <Stack style={{ borderTopWidth: 1, borderColor: colors.line }}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.question}>
        <Stack grow>
          <Text variant="strong" tone={isOpen ? 'accent' : 'ink'}>
            {faq.question}
          </Text>
        </Stack>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" size={20} />
      </Touchable>
      {isOpen && (
        <Stack gap="md" align="flex-start" style={styles.answer}>
          <Text selectable>{faq.answer}</Text>
          {faq.screen && <ScreenButton screen={faq.screen} />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.section,
  },
  answer: { paddingTop: space.xs, paddingBottom: space.lg },
});
