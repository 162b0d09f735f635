import { useLingui } from '@lingui/react/macro';
import { LONGEST_LABEL, looksDamaged, tidyLabel } from '@telecom/contract/features/holders/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Chips } from '../../ui/Chips';
import { TextField } from '../../ui/form/TextField';
import type { Form } from '../../ui/form/use-form';
import { useCostCentres } from './queries';

const SUGGESTED = 6;

export function HolderFields({ form }: { form: Form<{ holderName: string; costCentre: string }> }) {
  const { t } = useLingui();
  const { field: costCentre } = useController({ control: form.control, name: 'costCentre' });
  const [typed, setTyped] = useState('');
  const suggestions = useCostCentres({ q: typed, limit: SUGGESTED }).data ?? [];
  const asLabel = {
    form,
    maxLength: LONGEST_LABEL,
    validate: (text: string) =>
      !looksDamaged(tidyLabel(text)) || t`Some characters are unreadable. Type it again.`,
  };

  return (
    <>
      <TextField {...asLabel} name="holderName" label={t`Holder`} autoCapitalize="words" />
      <TextField
        {...asLabel}
        name="costCentre"
        label={t`Cost centre`}
        hint={t`A move counts from today: past months stay as they are.`}
        autoCapitalize="sentences"
        onChange={({ nativeEvent }) => setTyped(nativeEvent.text)}
      />
      {suggestions.length > 0 && (
        <Chips
          label={t`Cost centres in use`}
          choices={suggestions.map(({ name }) => ({ value: name, label: name }))}
          value={costCentre.value}
          onChange={costCentre.onChange}
        />
      )}
    </>
  );
}
