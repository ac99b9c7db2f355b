import sharp from 'sharp';
import { buildMarkSvg } from '../src/features/auth/build-mark-svg';

const icons = [
  { name: 'icon', size: 1024, hasBackground: true },
  // Android's launcher masks leave only the central 61% visible.
  { name: 'adaptive-icon', size: 1024, scale: 0.66 },
  { name: 'splash-icon', size: 640 },
  // Android uses only the alpha channel of a notification icon.
  { name: 'notification-icon', size: 96, scale: 1.45, lensColor: 'white' },
];

for (const { name, size, ...options } of icons) {
  const image = sharp(Buffer.from(buildMarkSvg(options))).resize(size);
  // The App Store refuses an icon with an alpha channel.
  await (options.hasBackground ? image.removeAlpha() : image).toFile(`assets/${name}.png`);
}
