import { writeFile } from '@dr.pogodin/react-native-fs'

import contents from '/assets/map/contents.json'
import { createQueue } from '/libs/async/queue'
import { files } from '/libs/files'
import { copyFromBundle } from '/libs/files/copyFromBundle.native'
import { nativePath } from '/libs/files/nativePath'

import { BUNDLED_FOLDER } from './basemap'

const GLYPHS_PER_RANGE = 256
const RANGE_COUNT = 256
const INSTALLED = `${BUNDLED_FOLDER}/installed-${contents.version}`

const copyOut = (name: string): Promise<void> =>
  copyFromBundle(`map/${name}`, `${BUNDLED_FOLDER}/${name}`)

const unbundledRanges = (): string[] =>
  contents.fonts
    .flatMap(font =>
      Array.from({ length: RANGE_COUNT }, (_, index) => {
        const first = index * GLYPHS_PER_RANGE
        return `glyphs/${font}/${first}-${first + GLYPHS_PER_RANGE - 1}.pbf`
      })
    )
    .filter(name => !contents.files.includes(name))

/**
 * Android crashes on an archive inside the app's package, so the map's files are copied out.
 * Every other range of glyphs becomes an empty file, since a missing one blanks its whole source.
 */
const install = async (): Promise<void> => {
  if ((await files.size(INSTALLED)) !== null) return

  await files.remove(BUNDLED_FOLDER)
  for (const name of contents.files) await copyOut(name)
  await Promise.all(
    unbundledRanges().map(name =>
      writeFile(nativePath(`${BUNDLED_FOLDER}/${name}`), '')
    )
  )
  await files.write(INSTALLED, new Uint8Array())
}

const inTurn = createQueue()

export const installBundledAssets = (): Promise<void> => inTurn(install)

export const fileUrl = (path: string): string =>
  `file://${encodeURI(nativePath(path))}`
