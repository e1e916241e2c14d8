// Draws the app's mark, a wine glass inside a map pin, into assets/ for phones and public/ for browsers.
import sharp from 'sharp';

const PIN = 'M512 866C400 724 262 590 262 424a250 250 0 0 1 500 0C762 590 624 724 512 866Z';
const GLASS =
  'M428 282H596C612 340 626 400 604 448C590 480 560 500 525 505V592H580a13 13 0 0 1 0 26H444a13 13 0 0 1 0-26H499V505C464 500 434 480 420 448C398 400 412 340 428 282Z';
const ABOVE_THE_WINE =
  'M446 306H578C584 330 589 352 590 374C540 352 490 398 434 378C435 354 440 330 446 306Z';

function draw(file: string, background: string, scale: number, size = 1024): Promise<unknown> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <rect width="1024" height="1024" fill="${background}"/>
    <path transform="translate(512 512) scale(${scale}) translate(-512 -520)" fill="#F5E6EA" fill-rule="evenodd"
      d="${PIN}${GLASS}${ABOVE_THE_WINE}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(file);
}

await draw('assets/icon.png', '#5D1D2E', 1.08);
// Android crops an adaptive icon to its middle two thirds.
await draw('assets/mark.png', 'none', 0.74);
// A home screen may crop these to a circle four fifths as wide.
for (const size of [192, 512]) await draw(`public/icon-${size}.png`, '#5D1D2E', 1, size);
