// What differs between an installed app and a page in a browser.
import { reloadAppAsync } from 'expo';

export function serverOrigin(): string {
  const origin = process.env.EXPO_PUBLIC_API_URL;
  if (!origin)
    throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address.");
  return origin.replace(/(\/api)?\/?$/, '');
}

export function restartApp(): void {
  void reloadAppAsync();
}

/** A phone's screen reader picks its voice by itself. */
export function declareLanguage(_language: string): void {}
