import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** Resolves at once: the browser shows text in a system font until Inter arrives. */
export function loadFonts(): Promise<void> {
  const inter = new FontFace('Inter', `url("${interUrl}")`, { weight: '100 900', display: 'swap' });
  document.fonts.add(inter);
  // Asked for before any text needs it, a stored copy is there for the first paint.
  inter.load().catch(() => undefined);
  return Promise.resolve();
}
