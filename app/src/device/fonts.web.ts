const files: Record<string, string> = {
  'Titillium-Regular': require('@fontsource/titillium-web/files/titillium-web-latin-400-normal.woff2'),
  'Titillium-SemiBold': require('@fontsource/titillium-web/files/titillium-web-latin-600-normal.woff2'),
};

export const fontFamilies = {
  regular: 'Titillium-Regular, system-ui, sans-serif',
  semibold: 'Titillium-SemiBold, system-ui, sans-serif',
};

/** Waits for nothing: the system's font shows until these arrive. */
export async function loadFonts(): Promise<void> {
  for (const [family, url] of Object.entries(files)) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
  }
}
