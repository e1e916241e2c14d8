import type { Guide } from './guide';

// Apart from its schema, since every screen reads it and the app should not run Zod to start.
export const UNNAMED_GUIDE: Guide = { name: 'Winery Guide', contactEmail: null };
