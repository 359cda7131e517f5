import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Category } from '@nearlend/rules/vocabulary';
import yaml from 'js-yaml';
import isPlainObject from 'lodash/isPlainObject.js';
import { OperatorError } from '../common/operator-error.js';
import { VOCABULARY_DIR } from '../paths.js';

const CATEGORIES = Object.values(Category);
const FIELDS = ['kind', 'names', 'models', 'jobs'];

function entriesOf(value, where, allowed) {
  if (value != null && !isPlainObject(value))
    throw new Error(`${where} must hold lines of the form "name:".`);
  return Object.entries(value ?? {}).map(([typed, inside]) => {
    const name = typed.trim().toLowerCase();
    if (allowed && !allowed.includes(name))
      throw new Error(
        `"${typed}" in ${where} is not one of ${allowed.join(', ')}.`,
      );
    return [name, inside];
  });
}

function listOf(value, where) {
  const parts = [value ?? []].flat();
  if (parts.some((part) => typeof part !== 'string'))
    throw new Error(`${where} must be words with commas between them.`);
  return parts
    .flatMap((part) => part.toLowerCase().split(/[,;、，،]/))
    .map((part) => part.trim())
    .filter(Boolean);
}

function readFile(file) {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(
      readFileSync(file),
    );
    const all = yaml.load(text, { schema: yaml.FAILSAFE_SCHEMA });
    return entriesOf(all, 'the file', CATEGORIES).flatMap(
      ([category, things]) =>
        entriesOf(things, `"${category}"`).map(([name, fields]) => ({
          file,
          category,
          name,
          ...Object.fromEntries(
            entriesOf(fields, `"${name}"`, FIELDS).map(([field, value]) => [
              field,
              listOf(value, `"${field}" of "${name}"`),
            ]),
          ),
        })),
    );
  } catch (error) {
    throw new OperatorError(
      `The vocabulary ${file} cannot be read as YAML in UTF-8: ${error.message}`,
    );
  }
}

/** Every entry of the built-in files and then the operator's: `{ file, category, name, kind, names, models, jobs }`. */
export const readVocabularyFiles = (ownFile) =>
  [
    ...readdirSync(VOCABULARY_DIR)
      .sort()
      .map((name) => join(VOCABULARY_DIR, name)),
    ...(ownFile ? [ownFile] : []),
  ].flatMap(readFile);
