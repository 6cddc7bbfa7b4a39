// Draws the app's icon for Android, iOS and the browser.
import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

import { chromium } from '@playwright/test'
import { PNG } from 'pngjs'

import { launchOptions } from '../system/browser.mjs'

const BLUE = '#0061c8'

// A folded map under a pin, inside the circle of 66 that a launcher keeps of a square of 108.
const MARK = [
  'M31,56 L40.5,52.2 L44,57.6 L44,71.8 L31,77 Z',
  'M46.5,61.2 L54,70.5 L61.5,61.2 L61.5,77 L46.5,71.8 Z',
  'M64,57.6 L66.6,53.6 L77,49.5 L77,71.8 L64,77 Z',
  'M54,65 C49,58.6 41.5,50 41.5,41.5 A12.5,12.5 0 0 1 66.5,41.5 C66.5,50 59,58.6 54,65 Z',
  'M49,41.5 A5,5 0 0 0 59,41.5 A5,5 0 0 0 49,41.5 Z'
].join(' ')
const SQUARE = 'M18,18 h72 v72 h-72 Z'
const ROUNDED =
  'M34,18 h40 a16,16 0 0 1 16,16 v40 a16,16 0 0 1 -16,16 h-40 a16,16 0 0 1 -16,-16 v-40 a16,16 0 0 1 16,-16 Z'

const svg = (ground, size) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 72 72">
  <g transform="translate(-18 -18)">
    <path fill="${BLUE}" d="${ground}"/>
    <path fill="#ffffff" fill-rule="evenodd" d="${MARK}"/>
  </g>
</svg>
`

const drawable = ({
  dp,
  margin,
  ground
}) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${108 - 2 * margin}" android:viewportHeight="${108 - 2 * margin}">
    <group android:translateX="${-margin}" android:translateY="${-margin}">${
      ground
        ? `\n        <path android:fillColor="${BLUE}" android:pathData="${ground}" />`
        : ''
    }
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="${MARK}" />
    </group>
</vector>
`

const android = 'android/app/src/main/res'
const ios = 'ios/GisMap/Images.xcassets/AppIcon.appiconset'

const outputs = {
  'web/public/icon.svg': svg(ROUNDED, 512),
  [`${android}/drawable/ic_launcher_foreground.xml`]: drawable({
    dp: 108,
    margin: 0
  }),
  [`${android}/drawable/ic_notification.xml`]: drawable({ dp: 24, margin: 27 }),
  [`${android}/mipmap-anydpi/ic_launcher.xml`]: drawable({
    dp: 48,
    margin: 18,
    ground: ROUNDED
  }),
  [`${android}/values/colors.xml`]: `<resources>
    <color name="brand">${BLUE}</color>
</resources>
`,
  [`${android}/mipmap-anydpi-v26/ic_launcher.xml`]: `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`,
  [`${ios}/Contents.json`]: `${JSON.stringify(
    {
      images: [
        {
          filename: 'icon.png',
          idiom: 'universal',
          platform: 'ios',
          size: '1024x1024'
        }
      ],
      info: { author: 'xcode', version: 1 }
    },
    null,
    2
  )}\n`
}

for (const [path, content] of Object.entries(outputs)) {
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, content)
}

const browser = await chromium.launch(launchOptions())
const page = await browser.newPage()
await page.setContent(svg(SQUARE, 1024))
const picture = PNG.sync.read(await page.locator('svg').screenshot())
await browser.close()
// The App Store refuses an icon with an alpha channel.
const opaque = PNG.sync.write(picture, { colorType: 2 })
writeFileSync(`${ios}/icon.png`, opaque)
writeFileSync('web/public/icon.png', opaque)
