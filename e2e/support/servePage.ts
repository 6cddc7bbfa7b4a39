import path from 'node:path'

import { type Alias, build, type InlineConfig, preview } from 'vite'

/** Builds a page under `src/tests` as the app is built, and serves it. */
export const servePage = async (
  page: string,
  outDir: string,
  alias: Alias[] = []
) => {
  const config: InlineConfig = {
    configFile: path.resolve('vite.config.mjs'),
    root: path.resolve('src/tests', page),
    logLevel: 'error',
    resolve: { alias },
    plugins: [
      {
        name: 'own-page-alone',
        config: ({ build }) => void delete build?.rolldownOptions?.input
      }
    ],
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 }
  }
  await build(config)
  return preview(config)
}
