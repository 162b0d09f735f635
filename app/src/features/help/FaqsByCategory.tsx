import { useLingui } from '@lingui/react/macro';
import { faqCategories, type FaqCategory } from '@telecom/contract/features/help/rules';

import { Chips } from '../../ui/Chips';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { categoryNames } from './category-names';
import { FaqSection } from './FaqSection';
import { useFaqs } from './queries';

interface Props {
  topic: string | undefined;
  onChange: (topic: FaqCategory | undefined) => void;
}

export function FaqsByCategory({ topic: wanted, onChange }: Props) {
  const { t } = useLingui();
  const chosen = faqCategories.find((category) => category === wanted);

  return (
    <QueryView query={useFaqs('')} loading={<Skeleton heights={[44, 200, 200]} />}>
      {(faqs) => {
        const topics = faqCategories
          .map((value) => ({
            value,
            label: t(categoryNames[value]),
            faqs: faqs.filter(({ category }) => category === value),
          }))
          .filter((topic) => topic.faqs.length > 0);

        return (
          <>
            <Chips
              scrolls
              label={t`Topic`}
              choices={[{ value: undefined, label: t`All topics` }, ...topics]}
              value={chosen}
              onChange={onChange}
            />
            {topics
              .filter(({ value }) => !chosen || value === chosen)
              .map((topic) => (
                <FaqSection key={topic.value} title={topic.label} faqs={topic.faqs} />
              ))}
          </>
        );
      }}
    </QueryView>
  );
}
