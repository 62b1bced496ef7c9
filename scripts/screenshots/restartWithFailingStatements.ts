import type { PreviewApp } from '../browser/PreviewApp';

/** Restarts the app on a connection that rejects each statement matching pattern with SQLite's errorMessage. */
export async function restartWithFailingStatements(
  app: PreviewApp,
  pattern: RegExp,
  errorMessage: string,
): Promise<void> {
  await app.page.evaluate(`{
    const { sqliteDriver } = devControls.dependencies;
    const { open } = sqliteDriver;
    sqliteDriver.open = async (fileName) => {
      sqliteDriver.open = open;
      const connection = await open(fileName);
      return {
        ...connection,
        async query(statement, parameters) {
          if (${pattern}.test(statement)) throw new Error(${JSON.stringify(errorMessage)});
          return connection.query(statement, parameters);
        },
      };
    };
    devControls.restartApp();
  }`);
}
