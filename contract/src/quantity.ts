export const MB_PER_GB = 1024;

/** `1.234`, as Italians write it, in every language. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** `880 MB` or `7,4 GB`, with a space that never breaks. */
export function formatData(mb: number): string {
  if (mb < MB_PER_GB) return `${formatCount(mb)}\u00a0MB`;
  const tenths = Math.round((10 * mb) / MB_PER_GB);
  const decimal = tenths % 10 === 0 ? '' : `,${tenths % 10}`;
  return `${formatCount(Math.floor(tenths / 10))}${decimal}\u00a0GB`;
}
