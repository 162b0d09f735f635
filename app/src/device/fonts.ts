import { loadAsync } from 'expo-font';

export const fontFamilies = { regular: 'Titillium-Regular', semibold: 'Titillium-SemiBold' };

/** The files are inside the app, so they load behind the splash screen. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: require('@expo-google-fonts/titillium-web/400Regular/TitilliumWeb_400Regular.ttf'),
    [fontFamilies.semibold]: require('@expo-google-fonts/titillium-web/600SemiBold/TitilliumWeb_600SemiBold.ttf'),
  });
}
