import type { Routes } from './Routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
