import type { Database } from '@/database/Database';
import type { Clock } from '@/platform/Clock';

export interface ServiceContext {
  database: Database;
  clock: Clock;
  generateId: () => string;
  deviceId: string;
}
