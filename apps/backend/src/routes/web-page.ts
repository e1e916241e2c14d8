import { UNNAMED_GUIDE } from '@winery-guide/schemas';
import { html } from 'hono/html';
import type { Preview } from '../controllers/page-previews';

const ABOUT = 'Tasting rooms near you, which are open, and a day on a wine trail.';
const LONGEST_DESCRIPTION = 200;

function shortened(text: string): string {
  const characters = [...text];
  return characters.length > LONGEST_DESCRIPTION
    ? `${characters.slice(0, LONGEST_DESCRIPTION).join('')}…`
    : text;
}

/** The built page, under the guide's own name and with what a link to it previews as. */
export function namedPage(built: string, guideName: string, publicUrl: string, preview?: Preview): string {
  const description = shortened(preview?.description || ABOUT);
  const picture = preview?.photoId ? `/api/photos/${preview.photoId}` : '/icon-512.png';
  const head = html`<title>${preview ? `${preview.title} · ${guideName}` : guideName}</title>
    <meta name="description" content="${description}" />
    <meta property="og:site_name" content="${guideName}" />
    <meta property="og:title" content="${preview?.title ?? guideName}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${publicUrl + picture}" />`;
  // Given as functions, since "$&" in a name would otherwise be read as a pattern.
  return built
    .replaceAll(UNNAMED_GUIDE.name, () => String(html`${guideName}`))
    .replace(/<title>.*?<\/title>/s, () => String(head));
}

/** What lets a browser add the app to a home screen. */
export function manifestOf(guideName: string): object {
  const icon = (size: number, purpose: string): object => ({
    src: `/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose,
  });
  return {
    id: '/',
    name: guideName,
    description: ABOUT,
    start_url: '/',
    display: 'standalone',
    background_color: '#FBF8F8',
    theme_color: '#FBF8F8',
    icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
  };
}
