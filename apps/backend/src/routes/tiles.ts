import type { Routes } from './route';

export const tileRoutes: Routes = () => {};
