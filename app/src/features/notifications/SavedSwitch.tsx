import { useState } from 'react';

import { useAction } from '../../api/use-action';
import type { Attempt } from '../../api/use-attempt';
import { useIsOnline } from '../../device/network';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { SwitchRow } from '../../ui/SwitchRow';

interface Props {
  title: string;
  subtitle?: string;
  isOn: boolean;
  save: (isOn: boolean) => Attempt;
}

/** It moves at once, and moves back with the reason if the server does not take the change. */
export function SavedSwitch({ isOn, save, ...words }: Props) {
  const isOnline = useIsOnline();
  const [wanted, setWanted] = useState(isOn);
  const { run, isBusy, failure } = useAction((next: boolean) => {
    setWanted(next);
    return save(next);
  });
  return (
    <>
      <SwitchRow {...words} isOn={isBusy ? wanted : isOn} disabled={!isOnline} onChange={run} />
      <FailureNotice failure={failure} />
    </>
  );
}
