const DECIMALS = 6;
const MILLIMETRES_A_KM = 10 ** DECIMALS;
const [ZERO, POINT] = ['0'.charCodeAt(0), '.'.charCodeAt(0)];

/** Half the way round the earth. */
export const MOST_KM_BYTES = '20015.086796'.length;

/** Writes kilometres to the millimetre, and returns where they end. Going through a string is much slower. */
export function writeKm(page: Uint8Array, start: number, km: number): number {
  let rest = Math.round(km * MILLIMETRES_A_KM);
  let point = start + 1;
  for (let bound = 10 * MILLIMETRES_A_KM; rest >= bound; bound *= 10) point++;
  page[point] = POINT;
  for (let index = point + DECIMALS; index >= start; index--) {
    if (index === point) continue;
    const shifted = Math.floor(rest / 10);
    page[index] = ZERO + rest - shifted * 10;
    rest = shifted;
  }
  return point + DECIMALS + 1;
}
