import { mkdir, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { APP_DIRECTORY, MARK_DIRECTORY, MARK_VARIANTS } from './markVariants';

const ANDROID_DIRECTORY = `${APP_DIRECTORY}/android/app/src/main/res`;
const IOS_DIRECTORY = `${APP_DIRECTORY}/ios/Haulfinch/Images.xcassets`;
const LAUNCH_MARK_SIZE_DP = 112;
const IOS_ICON_SIZE_PX = 1024;
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 'original', 48],
  ['mipmap', 'ic_launcher_round', 'round', 48],
  ['mipmap', 'ic_launcher_background', 'background', 108],
  ['mipmap', 'ic_launcher_foreground', 'foreground', 108],
  ['mipmap', 'ic_launcher_monochrome', 'monochrome', 108],
  ['drawable', 'ic_notification', 'notification', 24],
  ['drawable', 'launch_mark', 'original', LAUNCH_MARK_SIZE_DP],
] as const;

function renderVariant(variant: keyof typeof MARK_VARIANTS, sizePx: number) {
  return sharp(Buffer.from(MARK_VARIANTS[variant])).resize(sizePx, sizePx);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [resourceType, name, variant, sizeDp] of ANDROID_IMAGES) {
      const outputDirectory = `${ANDROID_DIRECTORY}/${resourceType}-${density}`;
      await mkdir(outputDirectory, { recursive: true });
      await renderVariant(variant, sizeDp * scale).toFile(
        `${outputDirectory}/${name}.png`,
      );
    }
  }
}

async function writeIosImages(): Promise<void> {
  // App Store Connect rejects an icon that has an alpha channel.
  await renderVariant('square', IOS_ICON_SIZE_PX)
    .removeAlpha()
    .toFile(`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
  for (const scale of IOS_SCALES) {
    await renderVariant('original', LAUNCH_MARK_SIZE_DP * scale).toFile(
      `${IOS_DIRECTORY}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    );
  }
}

async function writeMarkModule(): Promise<void> {
  await writeFile(
    `${MARK_DIRECTORY}/markSvg.ts`,
    '// Generated from mark.svg by `npm run icons`.\n' +
      `export const MARK_SVG = \`${MARK_VARIANTS.original.trim()}\`;\n`,
  );
}

await Promise.all([writeAndroidImages(), writeIosImages(), writeMarkModule()]);
