import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** Resolves at once: the browser shows text in a system font until Inter arrives. */
export function loadFonts(): Promise<void> {
  document.fonts.add(
    new FontFace('Inter', `url("${interUrl}")`, { weight: '100 900', display: 'swap' }),
  );
  return Promise.resolve();
}
