import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { themes, type Theme } from '../src/config/theme';

const IDENTITY_DIRECTORY = path.join(__dirname, '../assets/identity');

/** The sources are 1536 units wide, like an adaptive icon's canvas; the middle 1024 are visible. */
function readSource(name: string): string {
  return readFileSync(path.join(IDENTITY_DIRECTORY, 'source', `${name}.svg`), 'utf8');
}

function composeIcon(cornerRadius: number, outlineColor = 'none'): string {
  const shape = `x="256" y="256" width="1024" height="1024" rx="${cornerRadius}"`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="256 256 1024 1024">
      <clipPath id="shape"><rect ${shape}/></clipPath>
      <g clip-path="url(#shape)">
        ${readSource('background')}
        ${readSource('foreground')}
        <rect ${shape} fill="none" stroke="${outlineColor}" stroke-width="24"/>
      </g>
    </svg>`;
}

/** Round, because Android masks the splash image with a circle. */
function composeSplash({ colors }: Theme): string {
  return composeIcon(512, colors.border);
}

const images = [
  { name: 'icon', width: 1024, svg: composeIcon(0) },
  { name: 'adaptive-background', width: 432, svg: readSource('background') },
  { name: 'adaptive-foreground', width: 1024, svg: readSource('foreground') },
  { name: 'adaptive-monochrome', width: 1024, svg: readSource('monochrome') },
  { name: 'splash-dark', width: 640, svg: composeSplash(themes.dark) },
  { name: 'splash-light', width: 640, svg: composeSplash(themes.light) },
  { name: 'logo-mark', width: 160, svg: composeIcon(256, themes.dark.colors.border) },
];

for (const { name, width, svg } of images) {
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng();
  writeFileSync(path.join(IDENTITY_DIRECTORY, `${name}.png`), png);
  console.log(`${name}.png: ${width} px, ${png.length} bytes`);
}
