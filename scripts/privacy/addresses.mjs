import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { transformSync } from 'esbuild'

import { projectRoot } from '../system/commands.mjs'

const ADDRESS =
  /\b(?:https?|wss?):\\?\/\\?\/([a-z\d-]+(?:\.[a-z\d-]+)+)[^\s"'`\\<>)]*/gi
const CODE = /\.(m?js|html|css|json|webmanifest|wasm)$/

const read = file => readFileSync(file, 'utf8')
const addressesIn = text => [...text.matchAll(ADDRESS)]

const withoutComments = file =>
  /\.m?js$/.test(file)
    ? transformSync(read(file), {
        minifyWhitespace: true,
        legalComments: 'none'
      }).code
    : read(file)

/** Starts of addresses that were each traced to their use, by why nothing calls them. */
const HARMLESS = Object.values(
  JSON.parse(read(path.join(import.meta.dirname, 'harmless.json')))
).flat()

const IN_LICENCES = new Set(
  addressesIn(read(path.join(projectRoot, 'src/assets/licences.json'))).map(
    ([address]) => address
  )
)

/** Loopback, and the names that are reserved for examples. */
const NOBODY = /^127\.0\.0\.1$|(^|\.)(example(\.(com|org|net))?|invalid|test)$/

const isHarmless = ([address, host]) =>
  NOBODY.test(host) ||
  IN_LICENCES.has(address) ||
  HARMLESS.some(start => address.replace(/^\w+:[\\/]+/, '').startsWith(start))

/** The addresses in built files that nobody has accounted for, each with its file. */
const strayAddresses = files => [
  ...new Set(
    files.flatMap(file =>
      addressesIn(withoutComments(file))
        .filter(match => !isHarmless(match))
        .map(([address]) => `${address} in ${path.basename(file)}`)
    )
  )
]

export const codeFilesIn = folder =>
  readdirSync(folder, { recursive: true })
    .filter(name => CODE.test(name))
    .map(name => path.join(folder, name))

export const refuseStrayAddresses = files => {
  const strays = strayAddresses(files)
  if (strays.length > 0)
    throw new Error(
      `Make sure that nothing calls these, and list them in scripts/privacy/harmless.json:\n${strays.join('\n')}`
    )
}
