// Draws the app icon and the splash mark: npx tsx tools/brand/render.ts
import sharp from 'sharp';
import { BRAND_MARK } from '../../src/constants/brand';
import { palette } from '../../src/constants/palette';

const SIZE = 1024;

async function drawMark(file: string, margin: number, background: string): Promise<void> {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 ${side} ${side}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g transform="translate(${margin} ${margin})" fill="none" stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${BRAND_MARK.roof}" stroke="${palette.done}"/>
      <path d="${BRAND_MARK.dumbbell}" stroke="${palette.action}"/>
    </g>
  </svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(file);
}

void drawMark('assets/icon.png', 16, palette.page);
// Android crops adaptive icons to the middle two thirds.
void drawMark('assets/mark.png', 42, 'none');
