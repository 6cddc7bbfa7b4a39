// Builds the empty page that an HTML export or a notebook appends its parts to.
import { createHash } from 'node:crypto'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'

import { buildSync } from 'esbuild'

import { sourceFolder } from './sourceRoots.cjs'

const source = name => path.join(sourceFolder, name)
const require = createRequire(import.meta.url)

const bundle = entry => {
  const { outputFiles } = buildSync({
    entryPoints: [source(entry)],
    tsconfig: source('../tsconfig.json'),
    resolveExtensions: ['.web.ts', '.ts', '.js', '.json'],
    define: { 'import.meta.env.DEV': 'false' },
    bundle: true,
    minify: true,
    format: 'esm',
    outdir: 'page',
    write: false
  })
  const text = extension =>
    outputFiles.find(file => file.path.endsWith(extension)).text
  return { script: text('.js'), css: text('.css') }
}

const bundledParts = () => {
  const { files, fonts } = JSON.parse(
    readFileSync(source('assets/map/contents.json'))
  )
  return [
    ['worker', require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')],
    ...fonts.map(font => [font, source(`assets/fonts/${font}.ttf`)]),
    // The app ships the basemap anyway, so it is appended from there.
    ...files
      .filter(name => name !== 'basemap.pmtiles')
      .map(name => [name, source(`assets/map/${name}`)])
  ].map(
    ([part, file]) =>
      `<script type="application/gzip" data-part="${part}">${gzipSync(readFileSync(file)).toString('base64')}</script>`
  )
}

const standalonePage = (entry = 'viewer/standalone/main.ts') => {
  const { script, css } = bundle(entry)
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline'",
    // From a file, MapLibre reads its worker's blob and starts it from a data address.
    ...['worker-src', 'connect-src', 'img-src'].map(
      kind => `${kind} blob: data:`
    ),
    "base-uri 'none'"
  ]
  // No closing tags: parts are appended, and a module script waits until all of them are parsed.
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>GIS Map</title>
<link rel="icon" href="data:,">
<!-- GIS Map (MIT), MapLibre GL JS and PMTiles (BSD 3-Clause), Inter (SIL Open Font License 1.1), Natural Earth (public domain) -->
<style>${css}</style>
<script type="module">${script}</script>
<body>
${bundledParts().join('\n')}
`
}

/** `entry` is a module under `src` that starts the page in a way of its own. */
export const writeStandalonePage = (file, entry) => {
  mkdirSync(path.dirname(file), { recursive: true })
  writeFileSync(file, standalonePage(entry))
}

export const standalonePagePlugin = {
  name: 'standalone-page',
  generateBundle() {
    this.emitFile({
      type: 'asset',
      fileName: 'standalone.html',
      source: standalonePage()
    })
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url))
  writeStandalonePage(process.argv[2])
