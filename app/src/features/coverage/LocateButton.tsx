import { useLingui } from '@lingui/react/macro';
import type { Position } from '@telecom/contract/features/coverage/rules';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';

import { locate, type LocationFailure } from '../../device/location';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';

export function LocateButton({ onLocate }: { onLocate: (position: Position) => void }) {
  const { t } = useLingui();
  const [state, setState] = useState<{ isBusy?: boolean; failure?: LocationFailure }>({});
  const explanations = {
    denied: t`The app may not use your location. Search by town or address instead.`,
    unavailable: t`Your location could not be found. Search by town or address instead.`,
  };

  async function findMe() {
    setState({ isBusy: true });
    const result = await locate();
    if (typeof result === 'string') return setState({ failure: result });
    setState({});
    onLocate(result);
  }

  return (
    <>
      {state.failure && <Notice mood="muted" text={explanations[state.failure]} />}
      <Stack align="flex-start">
        <Button
          variant="quiet"
          icon={LocateFixed}
          label={t`Use my location`}
          busy={state.isBusy}
          onPress={findMe}
        />
      </Stack>
    </>
  );
}
