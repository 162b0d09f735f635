export function serverOrigin(): string {
  return location.origin;
}

export function restartApp(): void {
  location.reload();
}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
