/** A phone runs one copy of the app. */
export function onSavedByAnotherTab(
  _key: string,
  _listener: (saved: string | null) => void,
): void {}
