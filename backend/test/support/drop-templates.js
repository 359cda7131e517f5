import { rm } from 'node:fs/promises';

export default async function dropTemplates() {
  await rm(process.env.TEMPLATE_FOLDER, { recursive: true });
  await globalThis.templateDatabase?.drop();
}
