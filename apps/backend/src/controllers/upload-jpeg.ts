import { LIMITS } from '@winery-guide/schemas';
import { Mutex, withTimeout } from 'async-mutex';
import type { PhotoRow } from '../database/tables';
import { invalid, unavailable } from '../refusal';

/** A small file can declare a huge picture. No phone's camera gives more than this in 700 KB. */
const MOST_PIXELS = 25_000_000;
/** A progressive one is held whole while it is read, at up to 6 bytes a pixel. */
const MOST_PROGRESSIVE_PIXELS = 4_000_000;
const QUALITIES = [80, 60, 40, 20];
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const LONGEST_WAIT_MS = 30_000;

type Picture = Pick<PhotoRow, 'jpeg' | 'width' | 'height'>;

/** A photo is read on one of the four threads that sign-ins and files need too. */
const oneAtATime = withTimeout(new Mutex(), LONGEST_WAIT_MS, unavailable());

const unreadable = (): Error =>
  invalid('data', `This photo is damaged, or has more than ${MOST_PIXELS / 1e6} megapixels`);

async function redraw(upload: Buffer): Promise<Picture> {
  // Loaded at the first upload, since most servers go days without one.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  const {
    isProgressive,
    width = 0,
    height = 0,
  } = await sharp(upload)
    .metadata()
    .catch(() => {
      throw unreadable();
    });
  if (isProgressive && width * height > MOST_PROGRESSIVE_PIXELS) {
    throw invalid('data', `A progressive JPEG can have at most ${MOST_PROGRESSIVE_PIXELS / 1e6} megapixels`);
  }
  const edge = LIMITS.photoEdgePixels;
  for (const quality of QUALITIES) {
    const { data, info } = await sharp(upload, { limitInputPixels: MOST_PIXELS, autoOrient: true })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true })
      .catch(() => {
        throw unreadable();
      });
    if (data.length <= LIMITS.photoBytes) return { jpeg: data, width: info.width, height: info.height };
  }
  throw invalid('data', `A photo can be at most ${LIMITS.photoBytes / 1024} KB`);
}

/** Draws an upload afresh: upright, within the size limits, and without EXIF or any other metadata. */
export async function cleanJpeg(base64: string): Promise<Picture> {
  const upload = Buffer.from(base64, 'base64');
  if (!upload.subarray(0, 3).equals(JPEG_SIGNATURE))
    throw invalid('data', 'A photo must be a JPEG, in base64');
  return oneAtATime.runExclusive(() => redraw(upload));
}
