/** On a phone, the store installs new releases. */
export function useHasNewRelease(): boolean {
  return false;
}
