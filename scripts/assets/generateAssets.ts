import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_IMAGES } from './brandImages';
import { MAP_IMAGES } from './mapImages';
import { SOUNDS, synthesizeWav } from './sounds';

const ASSET_DIRECTORY = 'assets';
const PIXEL_DENSITIES = [1, 2, 3];

function renderPng(svg: string, scale: number): Uint8Array {
  const options = { fitTo: { mode: 'zoom', value: scale }, font: { loadSystemFonts: false } } as const;
  return new Resvg(svg, options).render().asPng();
}

function writeAsset(relativePath: string, content: Uint8Array): void {
  const filePath = path.join(ASSET_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  console.log(`${filePath}: ${content.length} bytes`);
}

for (const [name, svg] of Object.entries(BRAND_IMAGES)) {
  writeAsset(`images/${name}.png`, renderPng(svg, 1));
}

for (const [name, svg] of Object.entries(MAP_IMAGES)) {
  for (const density of PIXEL_DENSITIES) {
    writeAsset(`map/${name}${density === 1 ? '' : `@${density}x`}.png`, renderPng(svg, density));
  }
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeAsset(`sounds/${name}.wav`, synthesizeWav(sound));
}
