import { spreadsheetLimits } from '@telecom/contract/features/holders/rules';
import type { ImportResult } from '@telecom/contract/features/holders/schemas';
import { errAsync, ResultAsync } from 'neverthrow';
import { useState } from 'react';

import { ApiError } from '../../api/api-error';
import { call } from '../../api/call';
import { useAction } from '../../api/use-action';
import { pickFile, type PickedFile } from '../../device/pick-file';

// Phones know a CSV by many media types, so their picker is left wide.
const spreadsheets = { mimeTypes: ['*/*'], extensions: ['.xlsx', '.csv'] };

export interface Upload {
  fileName: string;
  bytes: ArrayBuffer;
  result: ImportResult;
  isApplied: boolean;
}

/** The bytes are read once, so what is applied is what was previewed. */
export function useImport() {
  const [upload, setUpload] = useState<Upload>();

  function send(fileName: string, bytes: ArrayBuffer, isApplied: boolean) {
    const input = {
      query: { dryRun: String(!isApplied) },
      headers: { 'Content-Type': 'application/octet-stream' },
      body: bytes,
    };
    return call('importHolders', input).map((result) =>
      setUpload({ fileName, bytes, result, isApplied }),
    );
  }

  const previewing = useAction((file: PickedFile) => {
    setUpload(undefined);
    if (file.size > spreadsheetLimits.bytes) return errAsync(new ApiError('spreadsheetTooLarge'));
    return ResultAsync.fromPromise(
      file.arrayBuffer(),
      () => new ApiError('spreadsheetUnreadable'),
    ).andThen((bytes) => send(file.name, bytes, false));
  });
  const applying = useAction(({ fileName, bytes }: Upload) => send(fileName, bytes, true));

  async function chooseFile() {
    const file = await pickFile(spreadsheets);
    if (file) await previewing.run(file);
  }

  return { upload, chooseFile, previewing, applying };
}
