import { mkdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { Argument, program } from 'commander';
import { launchBrowser } from '../../support/chromium.js';
import { startPotli } from '../../support/potli.js';
import { writeContactSheet } from './contactSheet.js';
import { featuresWithScenes, playScene, scenesOf } from './scenes.js';

const SHEET_SIZE = 5;
// A scene may be of a screen that is still loading.
const LONGEST_LOAD_MS = 5000;
const ANIMATION_MS = 600;
const FAKE_CAMERA = ['--use-fake-device-for-media-stream'];

const list = text => text.split(',');
program
  .name('npm run screenshots --')
  .addArgument(new Argument('[feature...]').choices(featuresWithScenes()))
  .option('--width <points>', 'such as 360,430', list, ['390'])
  .option('--language <codes>', 'such as en,hi', list, ['en'])
  .option('--scene <names>', 'only these scenes', list)
  .parse();
const options = program.opts();
const features = program.args.length ? program.args : featuresWithScenes();
const looks = options.language.flatMap(language =>
  options.width.map(width => ({ language, width: Number(width) })),
);

const potli = await startPotli({ sampleData: true });
const browser = await launchBrowser(potli, { args: FAKE_CAMERA });

function complain(path, problem) {
  console.error(`${path}: ${problem}`);
  process.exitCode = 1;
}

async function shoot(play, look, path) {
  const app = await playScene(play, {
    potli,
    browser,
    deviceScaleFactor: 2,
    ...look,
  });
  await Promise.race([
    app.settle(),
    sleep(LONGEST_LOAD_MS, null, { ref: false }),
  ]);
  await sleep(ANIMATION_MS);
  await app.page.screenshot({ path });
}

async function shootFeature(feature, look) {
  const suffix = `${look.language}-${look.width}.png`;
  const scenes = (await scenesOf(feature)).filter(
    ([name]) => options.scene?.includes(name) ?? true,
  );
  const shots = [];
  mkdirSync(`screenshots/${feature}`, { recursive: true });
  for (const [name, play] of scenes) {
    const path = `screenshots/${feature}/${name}-${suffix}`;
    await shoot(play, look, path).then(
      () => shots.push({ name, path }),
      error => complain(path, error.stack),
    );
    (await browser.closePages()).forEach(problem => complain(path, problem));
  }
  for (let sheet = 1; shots.length > 0; sheet += 1) {
    const path = `screenshots/${feature}-${sheet}-${suffix}`;
    await writeContactSheet(browser, shots.splice(0, SHEET_SIZE), path);
    console.log(path);
  }
}

try {
  for (const feature of features) {
    for (const look of looks) {
      await shootFeature(feature, look);
    }
  }
} finally {
  await browser.close();
  await potli.close();
}
