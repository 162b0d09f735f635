export function isSecondTap({ nativeEvent }: { nativeEvent?: UIEvent }): boolean {
  return (nativeEvent?.detail ?? 0) > 1;
}
