import sharp from 'sharp';

import { drawFaceMap } from '~/lib/graphics/face-map';
import { colors, FACE_COLORS } from '~/lib/theme';

import { createRandom } from './random';

const PHOTO_SIZE = { width: 900, height: 1170 };

function encodePhoto(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg))
    .resize(PHOTO_SIZE)
    .flatten({ background: '#e9e2dc' })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** An illustrated portrait, with `spotCount` marks on each cheek. */
export function drawPortrait(spotCount: number, viewBox = '10 20 280 364'): Promise<Buffer> {
  const random = createRandom(7);
  const spots = Array.from({ length: 2 * spotCount }, (_, index) => {
    const x = (index % 2 === 0 ? 101 : 199) + random.nextInteger(-17, 17);
    return `<circle cx="${x}" cy="${random.nextInteger(178, 218)}" r="${random.nextInteger(12, 38) / 10}" fill="#8d5535" opacity="0.4"/>`;
  });
  const svg = drawFaceMap({ markedZones: [] })
    .source.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`)
    .replaceAll(FACE_COLORS.skin, '#e6bb99')
    .replaceAll(FACE_COLORS.shade, '#d8a784')
    .replaceAll(FACE_COLORS.hair, '#4b322a')
    .replaceAll(FACE_COLORS.lips, '#c47f78')
    .replaceAll(FACE_COLORS.line, '#6f4a3a')
    .replace('</svg>', `${spots.join('')}</svg>`);
  return encodePhoto(svg);
}

const SIGNATURE_PATHS = {
  client:
    'M10 70C22 36 30 10 39 12S48 52 49 70M20 50H52C62 38 64 68 74 54S84 70 96 48S104 76 120 56C150 14 146 4 132 18S118 76 146 64S160 50 172 60S200 44 236 48',
  professional:
    'M10 68L26 16L38 56L56 12L60 66C70 40 84 44 78 58S96 62 100 44C104 70 116 60 122 22L124 66M110 40H140M150 18L166 68L192 8M60 76C120 68 180 70 236 60',
};

export function drawSignature(signer: keyof typeof SIGNATURE_PATHS): Promise<Buffer> {
  const path = `<path d="${SIGNATURE_PATHS[signer]}" fill="none" stroke="${colors.foreground}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 246 84">${path}</svg>`))
    .resize(492)
    .png()
    .toBuffer();
}
