import { looksMobile } from '@telecom/contract/phone';
import type { Input } from '@telecom/contract/schemas';
import type { ReactNode } from 'react';

import { call } from '../../api/call';
import { EntryScreen } from './EntryScreen';
import { SmsCodeSteps } from './SmsCodeSteps';
import { useCodeStep } from './use-code-step';

interface Props {
  title: string;
  intro: string;
  purpose: Input<'sendCode'>['body']['purpose'];
  notice?: ReactNode;
  /** The form that takes the code. */
  children: (phone: string) => ReactNode;
}

/** A way in that starts by proving one's number. */
export function SmsEntryScreen({ title, intro, purpose, notice, children }: Props) {
  const step = useCodeStep(looksMobile);
  const [sentTo] = step;
  return (
    <EntryScreen title={title} intro={sentTo ? undefined : intro}>
      {notice}
      <SmsCodeSteps
        step={step}
        sendCode={(phone) => call('sendCode', { body: { phone, purpose } })}
      >
        {children}
      </SmsCodeSteps>
    </EntryScreen>
  );
}
