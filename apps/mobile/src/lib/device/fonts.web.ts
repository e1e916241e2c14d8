/** A browser swaps fonts in as they arrive, so nothing waits. expo-font would also lay out test lines for each. */
export async function addFonts(files: Record<string, number | string>): Promise<void> {
  for (const [family, url] of Object.entries(files)) {
    const face = new FontFace(family, `url("${url}")`);
    document.fonts.add(face);
    face.load().catch(() => undefined);
  }
}
