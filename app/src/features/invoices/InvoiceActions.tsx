import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { FileRequest, Invoice } from '@telecom/contract/features/invoices/schemas';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { call } from '../../api/call';
import { apiQuery } from '../../api/queries';
import { useDownload } from '../../api/use-download';
import { openInBrowser } from '../../device/browser';
import { download } from '../../device/download';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { SendAction } from './SendAction';

export function InvoiceActions({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const files = useQuery(apiQuery('getInvoiceFiles', { params: { invoiceId: invoice.id } }));
  return (
    <QueryView query={files} loading={<Skeleton heights={[100]} />}>
      {({ hasPdf, hasXml }) =>
        hasPdf ? (
          <Buttons invoice={invoice} hasXml={hasXml} />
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

function Buttons({ invoice, hasXml }: { invoice: Invoice; hasXml: boolean }) {
  const { t } = useLingui();
  const asDownload = {
    invoiceId: invoice.id,
    disposition: 'attachment',
    variant: 'quiet',
    icon: Download,
  } as const;

  return (
    <Stack gap="sm">
      <Stack row wrap gap="sm" align="flex-start">
        <FileButton
          invoiceId={invoice.id}
          variant="secondary"
          icon={FileText}
          label={t`View PDF`}
        />
        <Stack style={styles.half}>
          <SendAction invoice={invoice} hasXml={hasXml} />
        </Stack>
      </Stack>
      <Stack row wrap gap="sm" align="flex-start">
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
    <Stack gap="sm" style={styles.half}>
      <Button needsNetwork {...button} busy={isBusy} onPress={run} />
      <FailureNotice failure={failure} />
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 150 } });
