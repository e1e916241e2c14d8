import type { Routes } from './route';

export const hoursRoutes: Routes = () => {};
