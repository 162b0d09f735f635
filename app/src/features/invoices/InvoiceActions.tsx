import { useLingui } from '@lingui/react/macro';
import type { FileRequest } from '@telecom/contract/features/invoices/schemas';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps, ReactNode } from 'react';

import { call } from '../../api/call';
import { useDownload } from '../../api/use-download';
import { openInBrowser } from '../../device/browser';
import { download } from '../../device/download';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { Notice } from '../../ui/Notice';
import { useIsCramped } from '../../ui/pane';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import type { useInvoiceFiles } from './queries';

interface Props {
  invoiceId: string;
  files: ReturnType<typeof useInvoiceFiles>;
  /** The button that sends it, drawn once there is a PDF to send. */
  children: (hasXml: boolean) => ReactNode;
}

export function InvoiceActions({ invoiceId, files, children }: Props) {
  const { t } = useLingui();
  return (
    <QueryView query={files} loading={<Skeleton heights={[100]} />}>
      {({ hasPdf, hasXml }) =>
        hasPdf ? (
          <Buttons invoiceId={invoiceId} hasXml={hasXml} send={children(hasXml)} />
        ) : (
          <Notice
            mood="muted"
            text={t`The PDF is not ready yet. You can view and send it as soon as it is.`}
          />
        )
      }
    </QueryView>
  );
}

interface ButtonsProps {
  invoiceId: string;
  hasXml: boolean;
  send: ReactNode;
}

function Buttons({ invoiceId, hasXml, send }: ButtonsProps) {
  const { t } = useLingui();
  const pair = { row: !useIsCramped(), gap: 'sm', align: 'stretch' } as const;
  const asDownload = {
    invoiceId,
    disposition: 'attachment',
    variant: 'quiet',
    icon: Download,
  } as const;

  return (
    <Stack gap="sm">
      <Stack {...pair}>
        <FileButton invoiceId={invoiceId} variant="secondary" icon={FileText} label={t`View PDF`} />
        <Stack grow={pair.row}>{send}</Stack>
      </Stack>
      <Stack {...pair}>
        <FileButton {...asDownload} label={t`Download PDF`} />
        {hasXml && <FileButton {...asDownload} format="xml" label={t`Download XML`} />}
      </Stack>
    </Stack>
  );
}

type FileButtonProps = FileRequest &
  Omit<ComponentProps<typeof Button>, 'onPress'> & { invoiceId: string };

function FileButton({ invoiceId, format, disposition, ...button }: FileButtonProps) {
  const { run, isBusy, failure } = useDownload(
    () => call('createInvoiceLink', { params: { invoiceId }, body: { format, disposition } }),
    disposition === 'attachment' ? download : openInBrowser,
  );
  return (
    <Stack gap="sm" grow={!useIsCramped()}>
      <Button needsNetwork {...button} busy={isBusy} onPress={run} />
      <FailureNotice failure={failure} />
    </Stack>
  );
}
