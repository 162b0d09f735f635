import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { LineFilter } from '@telecom/contract/features/lines/schemas';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { call } from '../../api/call';
import { useDownload } from '../../api/use-download';
import { Button, IconButton } from '../../ui/Button';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Spinner } from '../../ui/Spinner';
import { useIsWide } from '../../ui/theme';
import type { Selection } from '../bulk-changes/use-selection';

/** What a manager does to many lines at once, for the header of the list. */
export function FleetActions({ filter, selection }: { filter: LineFilter; selection: Selection }) {
  const { t } = useLingui();
  const Action = useIsWide() ? Button : IconButton;
  const [isOpen, setOpen] = useState(false);
  // In a wide window one button starts and cancels, so that it keeps the keyboard's focus.
  return (
    <>
      {!selection.isActive && (
        <Action
          variant="quiet"
          icon={FileSpreadsheet}
          label={t`Import or export`}
          onPress={() => setOpen(true)}
        />
      )}
      {selection.isActive ? (
        <Button variant="quiet" label={t`Cancel`} onPress={selection.end} />
      ) : (
        <Action
          variant="secondary"
          icon={ListChecks}
          label={t`Bulk change`}
          onPress={selection.selectNone}
        />
      )}
      {isOpen && <SpreadsheetSheet filter={filter} onClose={() => setOpen(false)} />}
    </>
  );
}

// It stays open after an export, because iOS shows the in-app browser on top of it.
function SpreadsheetSheet({ filter, onClose }: { filter: LineFilter; onClose: () => void }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [hasExported, setExported] = useState(false);
  const exporting = useDownload(() =>
    call('createLinesExportLink', { body: filter }).andTee(() => setExported(true)),
  );

  return (
    <Sheet title={t`Import or export`} onClose={onClose}>
      <Row
        icon={Upload}
        title={t`Import holders`}
        subtitle={t`Names and cost centres, from XLSX or CSV`}
        onPress={() => {
          onClose();
          navigation.navigate('ImportHolders');
        }}
      />
      <Row
        icon={Download}
        title={t`Export to Excel`}
        subtitle={t`The lines that match the filters`}
        trailing={exporting.isBusy && <Spinner />}
        onPress={() => void exporting.run()}
      />
      <FailureNotice failure={exporting.failure} />
      {hasExported && !exporting.failure && (
        <Notice mood="positive" text={t`The download starts in a moment.`} />
      )}
    </Sheet>
  );
}
