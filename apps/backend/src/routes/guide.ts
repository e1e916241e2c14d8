import type { Routes } from './route';

export const guideRoutes: Routes = () => {};
