import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { program } from 'commander';
import { z } from 'zod';

import type { TagConfiguration } from '@haulfinch/data';

import {
  configurationFormSchema,
  DEFAULT_CONFIGURATION,
  toConfigurationFormValues,
} from '@app/components/ConfigurationFields/configurationForm';

import { parseTrace } from './parseTrace';
import { replayTrace } from './replayTrace';

interface ReplayOptions {
  min?: string;
  max?: string;
  interval: string;
}

function parseConfiguration(options: ReplayOptions): TagConfiguration {
  const { min = '', max = '', interval } = options;
  const { thresholds } = toConfigurationFormValues(DEFAULT_CONFIGURATION);
  const result = configurationFormSchema.safeParse({
    thresholds: { ...thresholds, tempC: { enabled: true, min, max } },
    loggingIntervalS: interval,
  });
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

async function replayFile(file: string, options: ReplayOptions) {
  const configuration = parseConfiguration(options);
  // npm runs scripts in the repository root; INIT_CWD is the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  const rows = parseTrace(await readFile(filePath, 'utf8'));
  console.log(JSON.stringify(await replayTrace(rows, configuration)));
}

await program
  .name('npm run replay --')
  .description("Sends a trace from a fake tag to a manager's notifications.")
  .argument('<file>', 'CSV with the columns ts, sensor and value')
  .option('--min <celsius>', 'lower tempC threshold')
  .option('--max <celsius>', 'upper tempC threshold')
  .option('--interval <seconds>', 'logging interval', '300')
  .action(replayFile)
  .parseAsync()
  .catch((error: unknown) => program.error(String(error)));
