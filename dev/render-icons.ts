import { join } from 'node:path';

import sharp from 'sharp';

import { drawLogo } from '~/lib/graphics/logo';
import { colors } from '~/lib/theme';
import { runMain } from '~/server/process';

const CANVAS_SIZE = 1024;
const TRANSPARENT = '#00000000';

/** Android masks an adaptive icon down to its central two thirds. */
const ICONS = [
  { fileName: 'icon.png', logoSize: 700, color: colors.background, background: colors.primary },
  { fileName: 'adaptive-icon.png', logoSize: 500, color: colors.background, background: TRANSPARENT },
  { fileName: 'splash.png', logoSize: 720, color: colors.primary, background: TRANSPARENT },
];

runMain(async () => {
  for (const { fileName, logoSize, color, background } of ICONS) {
    const logo = await sharp(Buffer.from(drawLogo(color).source))
      .resize(logoSize)
      .png()
      .toBuffer();
    await sharp({ create: { width: CANVAS_SIZE, height: CANVAS_SIZE, channels: 4, background } })
      .composite([{ input: logo }])
      .toFile(join(__dirname, '../assets/images', fileName));
  }
});
