import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@telecom/contract/quantity';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { FailureNotice, SubmitButton } from '../../ui/form/SubmitButton';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { DeepPanel, Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { ImportRows } from './ImportRows';
import { useImport, type Upload } from './use-import';

export function ImportScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { upload, chooseFile, previewing, applying } = useImport();

  return (
    <Screen width="reading" title={t`Import holders`} subtitle={upload?.fileName}>
      {upload ? (
        <>
          <Summary upload={upload}>
            {upload.isApplied ? (
              <Button
                label={t`See the lines`}
                onPress={() => navigation.navigate('Tabs', { screen: 'Lines' }, { pop: true })}
              />
            ) : (
              upload.result.counts.changed > 0 && (
                <SubmitButton
                  form={{ ...applying, submit: () => applying.run(upload) }}
                  label={t`Apply the changes`}
                />
              )
            )}
            <Button
              variant="quiet"
              label={t`Choose another file`}
              disabled={applying.isBusy}
              needsNetwork
              onPress={chooseFile}
            />
          </Summary>
          <ImportRows result={upload.result} />
        </>
      ) : (
        <>
          <Section>
            <Message
              icon={FileSpreadsheet}
              title={t`Use the spreadsheet that you already keep`}
              text={t`XLSX or CSV. You see what would change before anything is saved.`}
            >
              <Button
                label={t`Choose a file`}
                busy={previewing.isBusy}
                needsNetwork
                onPress={chooseFile}
              />
            </Message>
            <FailureNotice failure={previewing.failure} />
          </Section>
          <ColumnGuide />
        </>
      )}
    </Screen>
  );
}

function Summary({ upload, children }: { upload: Upload; children: ReactNode }) {
  const { t } = useLingui();
  const isWide = useIsWide();
  const { counts, sheet } = upload.result;
  const toChange = counts.changed > 0 ? t`Nothing is saved yet.` : t`This file changes nothing.`;
  return (
    <>
      <DeepPanel>
        <Stack row wrap gap="xl" align="flex-start" aria-live="polite">
          <Figure
            large
            label={upload.isApplied ? t`Lines updated` : t`Lines to update`}
            value={formatCount(counts.changed)}
            note={upload.isApplied ? t`The changes are saved.` : toChange}
          />
          <Stack row wrap gap="xl" align="flex-start" style={{ flexGrow: 1, flexBasis: 240 }}>
            <Figure label={t`Unchanged`} value={formatCount(counts.unchanged)} />
            <Figure label={t`Unusable rows`} value={formatCount(counts.unusable)} />
          </Stack>
        </Stack>
        <Stack row={isWide} gap="sm">
          {children}
        </Stack>
      </DeepPanel>
      {sheet !== null && <Notice mood="accent" text={t`Only the sheet “${sheet}” was read.`} />}
    </>
  );
}

function ColumnGuide() {
  const { t } = useLingui();
  return (
    <Section title={t`The columns that are read`} gap="xs">
      <Row title={t`Number`} subtitle={t`Or Mobile. Written in any usual way.`} />
      <Row title={t`Holder`} subtitle={t`Or Employee, or First name and Surname.`} />
      <Row title={t`Cost centre`} subtitle={t`Its name or its code.`} />
      <Text variant="caption" tone="muted">
        {t`They can be in any order. Other columns are ignored, and an empty cell changes nothing.`}
      </Text>
    </Section>
  );
}
