import type { AppDependencies } from '@/platform/AppDependencies';

export type BackupDependencies = Pick<
  AppDependencies,
  'clock' | 'crypto' | 'fileSystem' | 'secureStorage' | 'sqliteDriver'
>;
