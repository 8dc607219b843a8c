/** Writes the app icons, the notification icon and the splash logos from assets/mark.svg. */
import { chromium } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { getChromiumLaunchOptions } from '../dev/chromium';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Tallygate/Images.xcassets';
const SPLASH_LOGO_SIZE = 96;

/** The mark is one rounded `rect`, the tile, under one stroked `path`, the tally. */
const markSvg = readFileSync('assets/mark.svg', 'utf8');

function readAttribute(element: 'rect' | 'path', name: string): string {
  const value = new RegExp(`<${element}[^>]* ${name}="([^"]+)"`).exec(
    markSvg,
  )?.[1];
  if (value === undefined) {
    throw new Error(
      `assets/mark.svg has no ${name} attribute on its ${element}`,
    );
  }
  return value;
}

const markSize = Number(readAttribute('rect', 'width'));
const tileColor = readAttribute('rect', 'fill');

function buildTilePath(radius: number): string {
  const side = markSize - 2 * radius;
  const arc = `a${radius},${radius} 0 0 1`;
  return `<path
            android:fillColor="${tileColor}"
            android:pathData="M${radius},0h${side}${arc} ${radius},${radius}v${side}${arc} ${-radius},${radius}h${-side}${arc} ${-radius},${-radius}v${-side}${arc} ${radius},${-radius}z" />`;
}

function buildTallyPath(color: string): string {
  return `<path
            android:pathData="${readAttribute('path', 'd')}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeWidth="${readAttribute('path', 'stroke-width')}" />`;
}

/** Writes a vector drawable of `canvasDp`, with `paths` centred in it at `markDp`. */
function writeDrawable(
  name: string,
  { canvasDp, markDp }: { canvasDp: number; markDp: number },
  paths: string[],
): void {
  const viewportSize = (markSize * canvasDp) / markDp;
  const offset = (viewportSize - markSize) / 2;
  writeFileSync(
    `${ANDROID_DIRECTORY}/${name}.xml`,
    `<!-- Generated from assets/mark.svg by \`npm run generate:icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasDp}dp"
    android:height="${canvasDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        ${paths.join('\n        ')}
    </group>
</vector>
`,
  );
}

function writeAndroidIcons(): void {
  const tally = buildTallyPath(readAttribute('path', 'stroke'));
  const mark = [buildTilePath(Number(readAttribute('rect', 'rx'))), tally];
  writeDrawable(
    'mipmap-anydpi/ic_launcher',
    { canvasDp: 48, markDp: 48 },
    mark,
  );
  writeDrawable(
    'drawable/ic_launcher_background',
    { canvasDp: 108, markDp: 108 },
    [buildTilePath(0)],
  );
  writeDrawable(
    'drawable/ic_launcher_foreground',
    { canvasDp: 108, markDp: 72 },
    [tally],
  );
  writeDrawable('drawable/ic_notification', { canvasDp: 24, markDp: 32 }, [
    buildTallyPath('#FFFFFF'),
  ]);
  writeDrawable(
    'drawable/splash_logo',
    { canvasDp: 288, markDp: SPLASH_LOGO_SIZE },
    mark,
  );
}

async function writeIosIcons(): Promise<void> {
  const images = [
    // iOS rounds the icon itself, and the App Store refuses one with transparency.
    { name: 'AppIcon.appiconset/AppIcon', size: 1024, isOpaque: true },
    ...[2, 3].map(scale => ({
      name: `SplashLogo.imageset/SplashLogo@${scale}x`,
      size: SPLASH_LOGO_SIZE * scale,
      isOpaque: false,
    })),
  ];
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, isOpaque } of images) {
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    });
    await page.setContent(
      `<body style="display: grid; margin: 0; background: ${isOpaque ? tileColor : 'none'}">${markSvg}</body>`,
    );
    await page.screenshot({
      path: `${IOS_DIRECTORY}/${name}.png`,
      omitBackground: !isOpaque,
    });
  }
  await browser.close();
}

writeAndroidIcons();
await writeIosIcons();
