import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { dropDatabase, prepareDatabase } from '../../dev/database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per run, which each test file then copies. */
export default async function setUpTemplateDatabase(project: TestProject) {
  const templateDatabaseName = `duskpick_test_${randomBytes(4).toString('hex')}`;
  const dropTemplateDatabase = () => dropDatabase(templateDatabaseName);
  try {
    await prepareDatabase(templateDatabaseName);
  } catch (error) {
    await dropTemplateDatabase();
    throw error;
  }
  project.provide('templateDatabaseName', templateDatabaseName);
  return dropTemplateDatabase;
}
