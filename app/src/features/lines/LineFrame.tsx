import type { ComponentProps } from 'react';

import { Screen } from '../../ui/Screen';
import { describeLine } from '../holders/describe';
import { useLine } from './queries';

interface Props extends Omit<ComponentProps<typeof Screen>, 'subtitle'> {
  lineId: string;
}

/** A screen about one line. It names the line and its holder, so that nobody acts on the wrong one. */
export function LineFrame({ lineId, ...screen }: Props) {
  const line = useLine(lineId).data;
  return <Screen {...screen} subtitle={line && describeLine(line.number, line.holderName)} />;
}
