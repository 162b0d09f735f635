import { useLingui } from '@lingui/react/macro';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useState } from 'react';

import { useAction } from '../../api/use-action';
import type { Attempt } from '../../api/use-attempt';
import { IconButton } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  /** The other end of the link, as shown. */
  number: string;
  consequence: string;
  endLink: () => Attempt;
}

export function EndLinkButton({ number, consequence, endLink }: Props) {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  const action = useAction(() => endLink().map(() => setAsking(false)));
  const label = t`Remove ${number}`;
  return (
    <>
      <IconButton needsNetwork icon={CircleMinus} label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={label} onClose={() => setAsking(false)}>
          <Text tone="muted">{consequence}</Text>
          <SubmitButton
            form={{ ...action, submit: action.run }}
            variant="danger"
            label={t`Remove the link`}
          />
        </Sheet>
      )}
    </>
  );
}
