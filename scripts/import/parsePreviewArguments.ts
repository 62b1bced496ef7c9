import { parseArgs } from 'node:util';

import { mapKeys } from 'es-toolkit/object';
import { camelCase, kebabCase } from 'es-toolkit/string';
import * as v from 'valibot';

import { CURRENCY_CODES } from '@/domain/currency';
import { LANGUAGES } from '@/domain/language';
import { TEXT_ENCODINGS } from '@/services/import/table/readImportFile';
import { FORMAT_CHOICES } from '@/services/import/values/ValueFormat';

const OPTIONAL_CHOICES = { language: LANGUAGES, encoding: TEXT_ENCODINGS, ...FORMAT_CHOICES };

const USAGE = [
  'Usage: npm run --silent preview:import -- FILE --currency CODE',
  ...Object.entries(OPTIONAL_CHOICES).map(
    ([name, choices]) => `  [--${kebabCase(name)} ${choices.join('|')}]`,
  ),
].join('\n');

const optionsSchema = v.object({
  currency: v.picklist(CURRENCY_CODES),
  language: v.optional(v.picklist(LANGUAGES), 'en'),
  encoding: v.optional(v.picklist(TEXT_ENCODINGS)),
  decimalSeparator: v.optional(v.picklist(FORMAT_CHOICES.decimalSeparator)),
  dateOrder: v.optional(v.picklist(FORMAT_CHOICES.dateOrder)),
  vatScale: v.optional(v.picklist(FORMAT_CHOICES.vatScale)),
  vatRounding: v.optional(v.picklist(FORMAT_CHOICES.vatRounding)),
});

export function parsePreviewArguments(commandArguments: string[]) {
  const { positionals, values } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.entries).map((name) => [kebabCase(name), { type: 'string' as const }]),
    ),
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);

  const result = v.safeParse(
    optionsSchema,
    mapKeys(values, (_value, name) => camelCase(String(name))),
  );
  if (result.success) return { filePath, ...result.output };
  const [issue] = result.issues;
  throw new Error(`Invalid --${kebabCase(v.getDotPath(issue) ?? '')}: ${issue.received}\n${USAGE}`);
}
