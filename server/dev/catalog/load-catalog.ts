import type { Catalog } from './catalog.js';
import { loadDirectoryCatalog } from './directory-catalog.js';
import { loadSampleCatalog } from './sample-catalog.js';

/** Loads the catalog in `directory` (DEV_CATALOG_DIRECTORY), or the sample catalog without one. */
export function loadCatalog(directory?: string): Promise<Catalog> {
  return directory ? loadDirectoryCatalog(directory) : loadSampleCatalog();
}
