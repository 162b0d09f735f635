import { useWindowDimensions } from 'react-native';

/** A phone enlarges text by itself, whatever size the app gives it. */
export const systemEnlargesText: boolean = true;

export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
