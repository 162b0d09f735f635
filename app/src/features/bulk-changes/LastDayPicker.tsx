import { useLingui } from '@lingui/react/macro';
import { addDays } from '@telecom/contract/calendar';
import { isValidLastDay, readTypedDay } from '@telecom/contract/features/bulk-changes/rules';
import { useState, type ReactNode } from 'react';

import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Chips } from '../../ui/Chips';
import { Input } from '../../ui/form/Input';

/** A number of days counts today. */
type Length = number | 'endless' | 'typed';

interface Props {
  today: string;
  /** Drawn only while the choice is valid. */
  children: (lastDay?: string) => ReactNode;
}

export function LastDayPicker({ today, children }: Props) {
  const { t } = useLingui();
  const [length, setLength] = useState<Length>('endless');
  return (
    <>
      <Chips<Length>
        label={t`How long it lasts`}
        choices={[
          { value: 'endless', label: t`No end` },
          { value: 7, label: t`7 days` },
          { value: 30, label: t`30 days` },
          { value: 'typed', label: t`Until a date` },
        ]}
        value={length}
        onChange={setLength}
      />
      {length === 'typed' ? (
        <TypedDay today={today}>{children}</TypedDay>
      ) : (
        children(length === 'endless' ? undefined : addDays(today, length - 1))
      )}
    </>
  );
}

function TypedDay({ today, children }: Props) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const [typed, setTyped] = useState('');
  const [isFinished, setFinished] = useState(false);
  const day = readTypedDay(typed);
  const isValid = day !== null && isValidLastDay(day, today);

  const example = addDays(today, 14).split('-').reverse().join('/');
  const hint = t`Write day, month and year, such as ${example}.`;
  const unreadable = isFinished ? hint : undefined;
  const outOfRange = isValid ? undefined : describeFailure('lastDayNotValid');
  return (
    <>
      <Input
        label={t`Last day`}
        hint={hint}
        error={day ? outOfRange : unreadable}
        keyboardType="numbers-and-punctuation"
        maxLength={example.length}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setFinished(text.length === example.length);
        }}
        onBlur={() => setFinished(true)}
      />
      {isValid && children(day)}
    </>
  );
}
