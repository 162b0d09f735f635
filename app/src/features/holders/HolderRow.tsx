import { useLingui } from '@lingui/react/macro';
import type { LineRow } from '@telecom/contract/features/lines/schemas';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { Row } from '../../ui/Row';
import { describeHolder } from './describe';
import { HolderSheet } from './HolderSheet';

/** Whose a line is. A manager presses it to change that. */
export function HolderRow({ line }: { line: LineRow }) {
  const { t } = useLingui();
  const [isEditing, setEditing] = useState(false);

  return (
    <>
      <Row
        icon={UserRound}
        title={t`Holder and cost centre`}
        subtitle={describeHolder(line) ?? t`Not set yet`}
        onPress={() => setEditing(true)}
      />
      {isEditing && <HolderSheet line={line} onClose={() => setEditing(false)} />}
    </>
  );
}
