export default async function dropTemplates() {
  await globalThis.templateDatabase?.drop();
}
