export function SimSwitcher() {
  return null;
}
