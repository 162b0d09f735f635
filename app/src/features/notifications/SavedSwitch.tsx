import { useState } from 'react';

import { useAction, type Attempt } from '../../api/use-action';
import { useIsOnline } from '../../device/network';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';

interface Props {
  title: string;
  subtitle?: string;
  isOn: boolean;
  save: (isOn: boolean) => Attempt;
}

/** It moves at once, and moves back with the reason if the server does not take the change. */
export function SavedSwitch({ isOn, save, ...words }: Props) {
  const describeFailure = useDescribeFailure();
  const isOnline = useIsOnline();
  const [wanted, setWanted] = useState(isOn);
  const { run, isBusy, failure } = useAction((next: boolean) => {
    setWanted(next);
    return save(next);
  });
  return (
    <>
      <SwitchRow {...words} isOn={isBusy ? wanted : isOn} disabled={!isOnline} onChange={run} />
      {failure && <Notice mood="danger" text={describeFailure(failure)} />}
    </>
  );
}
