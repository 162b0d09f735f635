import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { BlockAction } from '@telecom/contract/features/custody/rules';
import { useState } from 'react';

import type { ScreenProps } from '../../navigation/screen';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { LineFrame } from '../lines/LineFrame';
import { actionWords, stateWords } from './block-words';
import { BlockEffects } from './BlockEffects';
import { BlockNotices } from './BlockNotices';
import { BlockSheet } from './BlockSheet';
import { simBlockQuery } from './queries';
import { StatePanel } from './StatePanel';

export function LostOrStolenScreen({ route }: ScreenProps<'LostOrStolen'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const query = useQuery(simBlockQuery(lineId));
  const [chosen, choose] = useState<BlockAction>();

  function actionRow(action: BlockAction) {
    const { icon, label, hint } = actionWords[action];
    const words = { title: t(label), subtitle: t(hint) };
    return <Row key={action} icon={icon} {...words} onPress={() => choose(action)} />;
  }

  return (
    <LineFrame refreshable title={t`Lost or stolen`} lineId={lineId} width="reading">
      <QueryView query={query} loading={<Skeleton heights={[200, 240]} />}>
        {({ block, actions }) => {
          const state = block && !block.lifted ? block.status : 'none';
          const { title, text } = stateWords[state];
          return (
            <>
              <StatePanel title={t(title)} text={t(text)}>
                {state === 'none' && actions.includes('blockSim') && (
                  <Button
                    needsNetwork
                    icon={actionWords.blockSim.icon}
                    label={t(actionWords.blockSim.label)}
                    onPress={() => choose('blockSim')}
                  />
                )}
              </StatePanel>
              <BlockNotices lineId={lineId} block={block} />
              {state === 'none' || actions.length === 0 ? (
                <BlockEffects />
              ) : (
                <Section title={t`What you can do`} gap="sm">
                  {actions.map(actionRow)}
                </Section>
              )}
            </>
          );
        }}
      </QueryView>
      {chosen && <BlockSheet lineId={lineId} action={chosen} onClose={() => choose(undefined)} />}
    </LineFrame>
  );
}
