import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { projectRoot } from './system/commands.mjs'

/** Writes the service worker with the list of every built file, so that one visit is enough to work offline. */
export const serviceWorkerPlugin = {
  name: 'service-worker',
  writeBundle: ({ dir }) => {
    const paths = readdirSync(dir, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name))
      .sort()
    const version = paths
      .reduce(
        (hash, file) => hash.update(readFileSync(file)),
        createHash('sha1')
      )
      .digest('hex')
    // Some hosts redirect index.html to its folder, and a redirect cannot answer a navigation.
    const files = paths.map(file =>
      path
        .relative(dir, file)
        .replaceAll(path.sep, '/')
        .replace(/^index\.html$/, './')
    )
    const source = readFileSync(
      path.join(projectRoot, 'web', 'serviceWorker.js'),
      'utf8'
    )
    writeFileSync(
      path.join(dir, 'serviceWorker.js'),
      `const BUILD = ${JSON.stringify({ version, files })}\n${source}`
    )
  }
}
