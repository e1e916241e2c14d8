import type { Holiday } from '@winery-guide/schemas';

export const MEMORIAL_DAY: Holiday = { name: 'Memorial Day', kind: 'weekday', month: 5, weekday: 1, nth: -1 };
export const LABOR_DAY: Holiday = { name: 'Labor Day', kind: 'weekday', month: 9, weekday: 1, nth: 1 };
export const THANKSGIVING: Holiday = { name: 'Thanksgiving', kind: 'weekday', month: 11, weekday: 4, nth: 4 };
export const CHRISTMAS: Holiday = { name: 'Christmas Day', kind: 'date', date: '12-25' };
