import { formatPhone } from '@telecom/contract/phone';
import type { ReactNode } from 'react';

import { Screen } from '../../ui/Screen';
import { useLine } from '../lines/queries';

interface Props {
  title: string;
  lineId: string;
  children: ReactNode;
}

/** Names the line and its holder, so that nobody acts on the wrong one. */
export function LineFrame({ title, lineId, children }: Props) {
  const line = useLine(lineId).data;
  const subtitle = line && [formatPhone(line.number), line.holderName].filter(Boolean).join(' · ');
  return (
    <Screen refreshable title={title} subtitle={subtitle} width="reading">
      {children}
    </Screen>
  );
}
