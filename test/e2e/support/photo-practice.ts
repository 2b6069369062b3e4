import sharp from 'sharp';

import { drawPortrait } from '~/dev/sample-data/images';
import { createPracticeBuilder, type PracticeBuilder } from '~/dev/sample-data/practice-builder';

/** A portrait at the stored size, with grain so that it compresses like a photograph. Each call gives new bytes. */
export async function createGrainyPhoto(): Promise<Buffer> {
  const noise = sharp({
    create: {
      width: 600,
      height: 800,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 28 },
    },
  });
  const grain = await noise.resize(1500, 2000).jpeg().toBuffer();
  return sharp(await drawPortrait(10))
    .resize(1500, 2000)
    .composite([{ input: grain, blend: 'overlay' }])
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** One client with six assessments of six photos each. */
export function buildPhotoPractice(): PracticeBuilder {
  const practice = createPracticeBuilder(new Date());
  const clientId = practice.addClient({ firstName: 'Ana', lastName: 'Ruiz' });
  for (let index = 0; index < 6; index++) {
    const photoIds = Array.from({ length: 6 }, () => practice.addFile('photo', createGrainyPhoto()));
    practice.addRecord('facialAssessment', clientId, {
      date: practice.getDay(-30 * index),
      skinType: 'dry',
      photoIds,
    });
  }
  return practice;
}
