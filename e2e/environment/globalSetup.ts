import { createTemplateDatabase, dropTemplateDatabase } from './database.js';
import { startPreview } from './preview.js';

/** Returns the teardown. Workers inherit the environment variable. */
export default async function setUpEnvironment() {
  const [preview] = await Promise.all([startPreview(), createTemplateDatabase()]);
  process.env.E2E_PREVIEW_URL = preview.url;
  return () => Promise.all([preview.close(), dropTemplateDatabase()]);
}
