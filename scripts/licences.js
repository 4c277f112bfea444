// The licences that About shows. They are read from the installed packages at each build, so they cannot go stale.
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');
const SHARED_PACKAGES = ['@ski/contract', '@ski/engine', '@ski/ride-files'];
const COPYRIGHT_LINE = /^ *Copyright (?:\(c\)|©|\d).*$/gim;

/** @type {(name: string) => string} */
const folderOf = (name) => join(ROOT, 'node_modules', name);
/** @type {(folder: string) => { license?: string, dependencies?: Record<string, string> }} */
const manifestIn = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

/** @type {(folder: string) => string} */
function licenceTextIn(folder) {
  const files = readdirSync(folder).filter((name) => /^licen[cs]e(_font|\.md|\.txt)?$/i.test(name));
  return files.map((file) => readFileSync(join(folder, file), 'utf8')).join('\n\n');
}

/**
 * Without its holder, and unwrapped so that it flows on a narrow screen.
 * @type {(text: string) => string}
 */
function termsOf(text) {
  const paragraphs = text
    .replace(COPYRIGHT_LINE, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

/**
 * The app's own dependencies by licence, each with its copyright line.
 * @returns {{ name: string, text: string, libraries: string[] }[]}
 */
function listLicences() {
  const users = [ROOT, ...SHARED_PACKAGES.map(folderOf)];
  const names = new Set(users.flatMap((folder) => Object.keys(manifestIn(folder).dependencies ?? {})));
  /** @type {Map<string, { name: string, text: string, libraries: string[] }>} */
  const licences = new Map();
  for (const library of [...names].sort()) {
    const folder = folderOf(library);
    if (library.startsWith('@ski/') || !existsSync(folder)) continue;
    const name = manifestIn(folder).license ?? library;
    const text = licenceTextIn(folder);
    const licence = licences.get(name) ?? { name, text: '', libraries: [] };
    // Under the Apache licence, some packages only point to its terms.
    if (!licence.text || (name === 'Apache-2.0' && text.includes('END OF TERMS'))) licence.text = termsOf(text);
    licence.libraries.push([library, ...new Set(text.match(COPYRIGHT_LINE)?.map((line) => line.trim()))].join(' · '));
    licences.set(name, licence);
  }
  return [...licences.values()];
}

module.exports = { listLicences };
