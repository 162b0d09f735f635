import type { FileKinds, PickedFile } from './pick-file';

export function pickFile({ extensions }: FileKinds): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: extensions.join(),
    hidden: true,
  });
  return new Promise((resolve) => {
    function finish() {
      input.remove();
      resolve(input.files?.[0] ?? null);
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no event to an input that is not in the page.
    document.body.append(input);
    input.click();
  });
}
