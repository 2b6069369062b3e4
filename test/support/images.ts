import sharp from 'sharp';

export function createImage(
  format: 'jpeg' | 'png' | 'gif',
  { color = '#c89078', width = 64, height = 48 } = {},
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .toFormat(format)
    .toBuffer();
}
