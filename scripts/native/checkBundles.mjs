import { mkdtempSync, readFileSync, statSync } from 'node:fs'
import { availableParallelism } from 'node:os'

import { refuseStrayAddresses } from '../privacy/addresses.mjs'
import { reactNative, run } from './run.mjs'

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe'
  }[process.platform]
}`

/** What needs a DOM, a Worker or WebAssembly, and would fail on Hermes only when it is reached. */
const BROWSER_ONLY =
  /\/src\/engine\/(?!jobs\/types)|\/src\/.*\.web\.tsx?$|\/node_modules\/(maplibre-gl|react-dom|react-native-web|@sqlite\.org|@zip\.js|idb-keyval)\//

const bundle = async (platform, folder) => {
  const path = `${folder}/${platform}.js`
  // As in a release build, hermesc does the minifying.
  await reactNative(
    'bundle',
    ...[
      '--platform',
      platform,
      '--entry-file',
      'index.js',
      '--dev',
      'false',
      '--minify',
      'false'
    ],
    ...['--bundle-output', path, '--sourcemap-output', `${path}.map`],
    ...['--config', 'scripts/native/metro.config.cjs'],
    ...['--max-workers', String(availableParallelism())]
  )
  const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8'))
  const strays = sources.filter(source => BROWSER_ONLY.test(source))
  if (strays.length > 0) {
    throw new Error(
      `The ${platform} bundle holds code that Hermes cannot run:\n${strays.slice(0, 20).join('\n')}`
    )
  }
  refuseStrayAddresses([path])
  return path
}

/** The optimiser would take most of the time, and accepts the same programs. */
const compile = async (platform, path) => {
  await run(HERMESC, ['-w', '-O0', '-emit-binary', '-out', `${path}.hbc`, path])
  return `${platform} ${(statSync(`${path}.hbc`).size / 1e6).toFixed(1)} MB`
}

export const checkBundles = async folder => {
  process.env.SHARED_TRANSFORMS = mkdtempSync(`${folder}/transforms-`)
  // Each Metro run uses every core, and hermesc one.
  const android = await bundle('android', folder)
  const sizes = await Promise.all([
    compile('android', android),
    bundle('ios', folder).then(path => compile('ios', path))
  ])
  return `unoptimised bytecode for ${sizes.join(', ')}`
}
