// The router's thread. It imports single modules of the rules, since all of them would double its memory.
import type { Drive } from '@winery-guide/rules';
import { lineAt } from '@winery-guide/rules/drives/line';
import type { Point } from '@winery-guide/schemas';
import { createBirpc } from 'birpc';
import { parentPort } from 'node:worker_threads';
import { Atlas } from './router/atlas';
import { findDrives, type Answer, type Question } from './router/router';
import { openBundle } from './tiles/bundle';
import { simplified } from './tiles/geometry';
import type { TileSource } from './tiles/tile';

/** A course is drawn small, to within this share of its length. */
const COURSE_TOLERANCE = 0.001;

function table(question: Question, hasRegion: boolean): Promise<Answer> {
  return findDrives(question, bundle, hasRegion ? region : undefined);
}

async function course(stops: Point[], hasRegion: boolean): Promise<{ drive: Drive; line: Point[] }[]> {
  const pairs = stops.slice(1).map((_, from): [number, number] => [from, from + 1]);
  const { drives, lines } = await table({ stops, pairs, withLines: true }, hasRegion);
  const toleranceKm = drives.reduce((total, { km }) => total + (km ?? 0), 0) * COURSE_TOLERANCE;
  return drives.map((drive, from) => ({
    drive,
    line: drive.km === null ? [] : simplified(lineAt(lines!, stops, from, from + 1), toleranceKm),
  }));
}

const router = { table, course };
export type Router = typeof router;

const bundle = new Atlas(openBundle());
const region = new Atlas(
  createBirpc<TileSource, Router>(router, {
    post: (message) => parentPort!.postMessage(message),
    on: (listener) => parentPort!.on('message', listener),
  }),
);
