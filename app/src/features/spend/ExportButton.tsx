import { useLingui } from '@lingui/react/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { useDownload } from '../../api/use-download';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ExportButton({ createLink }: { createLink: Parameters<typeof useDownload>[0] }) {
  const { t } = useLingui();
  const { run, ...state } = useDownload(createLink);
  return (
    <Stack gap="sm">
      <SubmitButton
        variant="secondary"
        icon={FileSpreadsheet}
        label={t`Export for the accountant`}
        form={{ ...state, submit: run }}
      />
      <Text variant="caption" tone="muted" align="center">
        {t`An Excel file by cost centre and by line.`}
      </Text>
    </Stack>
  );
}
