import * as z from 'zod';
import { winerySummarySchema } from './winery';

export const favoriteSchema = z.object({
  userId: z.string(),
  wineryId: z.string(),
  createdAt: z.string(),
  winery: winerySummarySchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;
