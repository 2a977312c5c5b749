/** public/index.html declares the fonts, and has already asked for them. */
export function loadFonts(): Promise<unknown> {
  const coming = [...document.fonts].filter(({ status }) => status !== 'unloaded');
  return Promise.all(coming.map(({ loaded }) => loaded));
}
