import type { i18n as I18n } from 'i18next';
import { openDatabase } from '@/db/open-database';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { removeWorkDirectories } from '@/lib/storage/work-directory';
import { restoreSnapshot } from '@/services/snapshots/restore-snapshot';
import { createServices, type Services } from './services';

/** One per process: the screens and Android's headless tasks share its database connection. */
export interface Runtime {
  dependencies: Dependencies;
  i18n: I18n;
  /** Opens the database on first use. After a rejection, the next call tries again. */
  getServices(): Promise<Services>;
}

export function createRuntime(dependencies: Dependencies, i18n: I18n): Runtime {
  let services: Promise<Services> | null = null;
  return {
    dependencies,
    i18n,
    getServices() {
      services ??= openServices(dependencies, i18n).catch((error: unknown) => {
        services = null;
        throw error;
      });
      return services;
    },
  };
}

async function openServices(dependencies: Dependencies, i18n: I18n): Promise<Services> {
  // Leftover temporary files only take space, so they never prevent start-up.
  await removeWorkDirectories(dependencies.fileSystem).catch(() => undefined);
  await restoreSnapshot(dependencies);
  const driver = await dependencies.openSqlDriver();
  try {
    return createServices(await openDatabase(driver), dependencies, i18n.t);
  } catch (error) {
    await driver.close();
    throw error;
  }
}
