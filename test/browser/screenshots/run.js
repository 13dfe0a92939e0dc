import { mkdirSync } from 'node:fs';
import { Argument, program } from 'commander';
import { launchBrowser } from '../../../harness/chromium.js';
import { startPotli } from '../../../harness/potli.js';
import { writeContactSheets } from './contactSheet.js';
import { flawsOf, LARGE_TEXT } from './flaws.js';
import { featuresWithScenes, scenesOf } from './scenes.js';
import { createStage, FAKE_CAMERA } from './stage.js';
import { loadsData, statesOf } from './states.js';

const list = text => text.split(',');
program
  .name('npm run screenshots --')
  .addArgument(new Argument('[feature...]').choices(featuresWithScenes()))
  .option('--width <points>', 'the phones’ widths', list, ['360', '430'])
  .option('--language <codes>', 'the languages', list, ['en', 'hi'])
  .option('--scene <names>', 'only these scenes', list)
  .option('--large-text', 'with text a third larger')
  .option('--states', 'also each screen loading, failed and offline')
  .parse();
const options = program.opts();
const features = program.args.length ? program.args : featuresWithScenes();

const potli = await startPotli({ sampleData: true });
const browser = await launchBrowser(potli, { args: FAKE_CAMERA });

async function shootFeature(feature, { language, width }) {
  const folder = `screenshots/${feature}`;
  const look = `${language}-${width}${options.largeText ? '-large' : ''}`;
  const stage = createStage({
    potli,
    browser,
    language,
    width,
    deviceScaleFactor: 2,
  });
  const shots = [];

  async function shoot(name, app) {
    const path = `${folder}/${name}-${look}.png`;
    await app.setTextScale(options.largeText ? LARGE_TEXT : 1);
    await app.page.screenshot({ path });
    await app.setTextScale(1);
    shots.push({ name, path });
  }

  async function report(name, findFlaws) {
    const flaws = await findFlaws().catch(error => [error.stack]);
    for (const flaw of [...flaws, ...browser.takeProblems()]) {
      console.error(`${feature}/${name}, ${look}: ${flaw}`);
      process.exitCode = 1;
    }
  }

  mkdirSync(folder, { recursive: true });
  for (const [name, scene] of await scenesOf(feature)) {
    if (options.scene?.includes(name) ?? true) {
      await report(name, async () => {
        const app = await stage.play(scene);
        await shoot(name, app);
        return flawsOf(app, language);
      });
    }
  }
  for (const screen of stage.visits.keys()) {
    if (options.states && loadsData(screen)) {
      await report(screen, async () => {
        for await (const [state, app] of statesOf(stage, screen)) {
          await shoot(`${screen}-${state}`, app);
        }
        return [];
      });
    }
  }
  await browser.closePages();
  await writeContactSheets(browser, shots, n => `${folder}-${n}-${look}.png`);
}

try {
  for (const feature of features) {
    for (const language of options.language) {
      for (const width of options.width) {
        await shootFeature(feature, { language, width: Number(width) });
      }
    }
  }
} finally {
  await browser.close();
  await potli.close();
}
