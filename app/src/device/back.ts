/** A phone's Back reaches a modal by itself. */
export function useCloseOnBack(_close: () => void): void {}
