export const LIMITS = {
  requestBytes: 1024 * 1024,
  importBytes: 50 * 1024 * 1024,
  roomsPerWinery: 20,
  seasonsPerRoom: 12,
  closedDatesPerRoom: 400,
  recordsPerSection: 500,
  photosPerWinery: 20,
  photoBytes: 700 * 1024,
  photoEdgePixels: 1280,
  stopsPerTrail: 100,
  messagesPerHour: 20,
  pageSize: 50,
  largestPage: 500,
  /** A page ends early rather than pass this. */
  pageBytes: 2 * 1024 * 1024,
  /** Of the records that a trail carries for its stops. */
  trailRecordBytes: 1024 * 1024,
  nearbyKm: 100,
  farthestNearbyKm: 110,
  minimumAge: 21,
} as const;
