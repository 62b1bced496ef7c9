/** Values that stay on this phone: outside the database and outside the operating system's backup. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}
