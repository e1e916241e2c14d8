import type { Routes } from './route';

export const memberListRoutes: Routes = () => {};
