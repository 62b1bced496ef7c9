import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AlertsRoutes } from './AlertsRoutes';
import type { BackupRoutes } from './BackupRoutes';
import type { CustomersRoutes } from './CustomersRoutes';
import type { ImportExportRoutes } from './ImportExportRoutes';
import type { OnboardingRoutes } from './OnboardingRoutes';
import type { PurchasingRoutes } from './PurchasingRoutes';
import type { ReportsRoutes } from './ReportsRoutes';
import type { SalesRoutes } from './SalesRoutes';
import type { SellRoutes } from './SellRoutes';
import type { SettingsRoutes } from './SettingsRoutes';
import type { ShiftRoutes } from './ShiftRoutes';
import type { StockRoutes } from './StockRoutes';
import type { SyncRoutes } from './SyncRoutes';
import type { TransferRoutes } from './TransferRoutes';

export const TAB_NAMES = ['Sell', 'Stock', 'Customers', 'Reports', 'Settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

type FeatureRoutes = AlertsRoutes &
  BackupRoutes &
  CustomersRoutes &
  ImportExportRoutes &
  OnboardingRoutes &
  PurchasingRoutes &
  ReportsRoutes &
  SalesRoutes &
  SellRoutes &
  SettingsRoutes &
  ShiftRoutes &
  StockRoutes &
  SyncRoutes &
  TransferRoutes;

export type TabRoutes = Record<`${TabName}Tab`, NavigatorScreenParams<FeatureRoutes> | undefined>;

/** The parameters of every route, by route name. */
export type Routes = FeatureRoutes & TabRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type ScreenComponents = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

export interface FeatureScreens {
  /** Registered in every tab's stack, with the tab bar visible. A screen above the tabs cannot open them. */
  insideTabs: ScreenComponents;
  /** Forms and tasks that cover the tab bar. Any screen can open them. */
  aboveTabs: ScreenComponents;
}
