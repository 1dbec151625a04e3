import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { colors, radii, spacing } from '../../src/constants/theme';

const SCREENSHOT_DIRECTORY = 'screenshots/standard';
const OUTPUT_DIRECTORY = 'docs/pictures';
const SCREEN = { width: 390, height: 844 };
const GAP = spacing.xxl;

/** The screenshots in each picture, from left to right. */
const STRIPS = {
  overview: ['trips-list', 'ride-waitForBus', 'ride-checkpoint', 'ride-ringBell', 'ride-arrived'],
  setup: ['first-run-welcome', 'first-run-consent', 'first-run-recovery-code', 'caregiver-hub'],
  trip: ['editor-stop-search', 'editor-alight-earlier-stop', 'checkpoint-position', 'editor-return-offer'],
  ride: ['before-ride-packing', 'practice-getOff', 'ride-offBus', 'ride-missedStop'],
  help: ['help-sheet', 'help-driver-stayOnBus', 'stops-list', 'ride-history'],
};

function drawScreen(screenshotName: string, index: number): string {
  const base64 = readFileSync(`${SCREENSHOT_DIRECTORY}/${screenshotName}.png`, 'base64');
  return `<g transform="translate(${GAP + index * (SCREEN.width + GAP)} ${GAP})" clip-path="url(#screen)">
    <image width="${SCREEN.width}" height="${SCREEN.height}" href="data:image/png;base64,${base64}"/></g>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [stripName, screenshotNames] of Object.entries(STRIPS)) {
  const width = GAP + screenshotNames.length * (SCREEN.width + GAP);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${SCREEN.height + 2 * GAP}">
    <clipPath id="screen"><rect width="${SCREEN.width}" height="${SCREEN.height}" rx="${radii.card}"/></clipPath>
    ${screenshotNames.map(drawScreen).join('')}</svg>`;
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${stripName}.png`,
    new Resvg(svg, { background: colors.line }).render().asPng(),
  );
}
