import type { Routes } from './route';

export const driveRoutes: Routes = () => {};
