import { useLingui } from '@lingui/react/macro';
import { faqCategories, type FaqCategory } from '@telecom/contract/features/help/rules';
import { useState } from 'react';

import { Chips } from '../../ui/Chips';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { categoryNames } from './category-names';
import { FaqSection } from './FaqSection';
import { useFaqs } from './queries';

export function FaqsByCategory() {
  const { t } = useLingui();
  const [chosen, setChosen] = useState<FaqCategory>();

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
              onChange={setChosen}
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
