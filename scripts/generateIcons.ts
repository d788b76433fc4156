// Renders each SVG in assets/ to a PNG with the same name, at the size that the SVG declares.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');

for (const fileName of readdirSync(ASSET_DIRECTORY).filter(name => name.endsWith('.svg'))) {
  const svgPath = path.join(ASSET_DIRECTORY, fileName);
  const png = new Resvg(readFileSync(svgPath)).render().asPng();
  writeFileSync(svgPath.replace(/\.svg$/, '.png'), png);
}
