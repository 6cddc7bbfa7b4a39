import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { projectRoot } from '../system/commands.mjs'

const SOURCE = /\.(m?js|tsx?|css)$/
const TEST = /\.spec\.|^src\/tests\/|vite\.config/
const IMPORT = /(?:from |import ?\(?\s*|url\()'((?:@[\w.-]+\/)?\w[\w.-]*)[/'?]/g

/** Libraries depend on these for their own builds and commands. No bundle holds them. */
const BUILD_TOOL =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|@expo\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)|(babel|jest)-|metro-(?!runtime)|(commander|glob|hermes-compiler|react-devtools-core|tinyglobby|yargs)$)/

export const manifestOf = folder =>
  JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'))

const locate = (name, from) => {
  const folder = path.join(from, 'node_modules', name)
  if (existsSync(folder)) return folder
  return from === path.dirname(from) ? null : locate(name, path.dirname(from))
}

const importedNames = () =>
  ['src', 'web', 'cli']
    .flatMap(root =>
      readdirSync(path.join(projectRoot, root), { recursive: true }).map(
        file => `${root}/${file.replaceAll(path.sep, '/')}`
      )
    )
    .concat('index.js')
    .filter(file => SOURCE.test(file) && !TEST.test(file))
    .flatMap(file => [
      ...readFileSync(path.join(projectRoot, file), 'utf8').matchAll(IMPORT)
    ])
    .map(([, name]) => name)

/** The folders of the packages that the app imports, and of all that those depend on. */
export const bundledPackages = () => {
  const folders = new Set()
  const add = (name, from) => {
    const folder = !BUILD_TOOL.test(name) && locate(name, from)
    if (!folder || folders.has(folder)) return
    folders.add(folder)
    for (const needed of Object.keys(manifestOf(folder).dependencies ?? {}))
      add(needed, folder)
  }
  // Other libraries load these as their peers.
  const peers = [
    'react-dom',
    'react-native-reanimated',
    'react-native-screens',
    'react-native-worklets'
  ]
  for (const name of [...importedNames(), ...peers]) add(name, projectRoot)
  return [...folders].sort()
}
