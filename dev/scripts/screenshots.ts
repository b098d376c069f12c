import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { Option, program } from 'commander';

import { localeSchema } from '@/domain/schemas/user';
import type { ColorScheme } from '@/services/systemServices';

import {
  createScenarioCapturer,
  HEIGHTS_BY_WIDTH,
  type CaptureOptions,
} from '../screenshots/captureScenario';
import { launchChromium, PREVIEW_URL } from '../screenshots/previewPage';
import type { Scenario } from '../screenshots/scenario';
import { runScript } from './runScript';
import { fetchPreviewBundle } from './servers';

const SCENARIO_DIRECTORY = join(__dirname, '../screenshots/scenarios');
const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];

/** Names each scenario `<area>/<name>`, after its file. */
async function loadScenarios(fileName: string): Promise<Scenario[]> {
  const { scenarios }: { scenarios: Scenario[] } = await import(join(SCENARIO_DIRECTORY, fileName));
  const area = basename(fileName, '.ts');
  return scenarios.map((scenario) => ({ ...scenario, name: `${area}/${scenario.name}` }));
}

runScript(async () => {
  program
    .name('npm run screenshots --')
    .argument('[pattern]', 'a regular expression that selects scenarios by <area>/<name>')
    .addOption(new Option('--width <points>').choices(Object.keys(HEIGHTS_BY_WIDTH)).default('390'))
    .addOption(new Option('--language <code>').choices(localeSchema.options).default('en'))
    .addOption(new Option('--scheme <name>', 'capture only this one').choices(COLOR_SCHEMES))
    .parse();
  const { scheme, ...options } = program.opts<
    Omit<CaptureOptions, 'schemes'> & { scheme?: ColorScheme }
  >();
  const pattern = new RegExp(program.args[0] ?? '');

  const allScenarios = await Promise.all(readdirSync(SCENARIO_DIRECTORY).map(loadScenarios));
  const scenarios = allScenarios.flat().filter(({ name }) => pattern.test(name));
  if (scenarios.length === 0) throw new Error(`No scenario matches ${pattern}`);

  const bundle = await fetchPreviewBundle(PREVIEW_URL);
  const browser = await launchChromium();
  const schemes = scheme === undefined ? COLOR_SCHEMES : [scheme];
  const captureScenario = createScenarioCapturer(browser, bundle, { ...options, schemes });
  for (const scenario of scenarios) {
    await captureScenario(scenario).catch((error: Error) => {
      console.error(`${scenario.name} failed: ${error.message}`);
      process.exitCode = 1;
    });
  }
  await browser.close();
});
