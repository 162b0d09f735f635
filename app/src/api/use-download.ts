import type { ResultAsync } from 'neverthrow';

import { download } from '../device/download';
import { serverOrigin } from '../device/host';
import type { ApiError } from './api-error';
import { useAttempt } from './use-attempt';

/** Asks the server for a link to a file, and saves the file, or hands its address to `open`. */
export function useDownload(
  createLink: () => ResultAsync<{ url: string }, ApiError>,
  open = download,
) {
  return useAttempt(() => {
    const link = createLink();
    void open(link.map(({ url }) => serverOrigin() + url).unwrapOr(undefined));
    return link;
  });
}
