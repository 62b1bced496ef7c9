// Writes the name, license and license text of each direct runtime dependency for the About screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

function describePackage(name: string) {
  const packageDirectory = path.join('node_modules', name);
  const readText = (fileName: string) => readFileSync(path.join(packageDirectory, fileName), 'utf8');
  const { license } = JSON.parse(readText('package.json')) as { license: string };
  const licenseFileNames = readdirSync(packageDirectory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  // JSZip is used under MIT, so the text of its alternative license is dropped.
  const [text = ''] = licenseFileNames.map(readText).join('\n\n').split('GPL version 3\n=');
  const paragraphs = text.trim().split(/\s*\n\s*\n\s*/);
  return { name, license, text: paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n') };
}

const lines = Object.keys(packageJson.dependencies)
  .sort()
  .map((name) => JSON.stringify(describePackage(name)));
writeFileSync('src/features/settings/licenses.json', `[\n${lines.join(',\n')}\n]\n`);
