import { useLingui } from '@lingui/react/macro';
import type { LineRow } from '@telecom/contract/features/lines/schemas';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { useUser } from '../../api/session';
import { Row } from '../../ui/Row';
import { describeHolder } from './describe';
import { HolderSheet } from './HolderSheet';

/** Whose a line is. A manager presses it to change that. */
export function HolderRow({ line }: { line: LineRow }) {
  const { t } = useLingui();
  const canEdit = useUser().role === 'manager';
  const [isEditing, setEditing] = useState(false);
  const holder = describeHolder(line);
  if (!holder && !canEdit) return null;

  return (
    <>
      <Row
        icon={UserRound}
        title={t`Holder and cost centre`}
        subtitle={holder ?? t`Not set yet`}
        onPress={canEdit ? () => setEditing(true) : undefined}
      />
      {isEditing && <HolderSheet line={line} onClose={() => setEditing(false)} />}
    </>
  );
}
