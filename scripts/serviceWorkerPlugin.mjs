import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { projectRoot } from './system/commands.mjs'

const WORKER = 'serviceWorker.js'

const digest = bytes => createHash('sha256').update(bytes).digest('base64')

/** Writes the service worker with the list of every built file, so that one visit is enough to work offline. */
export const writeServiceWorker = folder => {
  const read = name => readFileSync(path.join(folder, name))
  const digests = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && entry.name !== WORKER)
    .map(entry =>
      path
        .relative(folder, path.join(entry.parentPath, entry.name))
        .replaceAll(path.sep, '/')
    )
    .sort()
    .map(name => [name, digest(read(name))])
  const files = digests.map(([name, hash]) => [
    // Some hosts redirect index.html to its folder, and a redirect cannot answer a navigation.
    name.replace(/(^|\/)index\.html$/, '$1') || './',
    // Others add to the pages that they serve.
    name.endsWith('.html') ? '' : `sha256-${hash}`
  ])
  const build = {
    version: digest(digests.join()),
    entry: /<script[^>]* src="([^"]+)"/.exec(read('index.html'))[1],
    files: Object.fromEntries(files)
  }
  const source = readFileSync(path.join(projectRoot, 'web', WORKER), 'utf8')
  writeFileSync(
    path.join(folder, WORKER),
    `const BUILD = ${JSON.stringify(build)}\n${source}`
  )
}

export const serviceWorkerPlugin = {
  name: 'service-worker',
  // Last, so that it sees what other plugins have written.
  writeBundle: {
    order: 'post',
    sequential: true,
    handler: ({ dir }) => writeServiceWorker(dir)
  }
}
