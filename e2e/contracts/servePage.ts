import path from 'node:path'

import { type Alias, build, type InlineConfig, preview } from 'vite'

export const contractsFolder = path.resolve('src/tests/contracts')

/** Builds one of the contracts' pages as the app is built, and serves it. */
export const servePage = async (
  page: string,
  outDir: string,
  alias: Alias[] = []
) => {
  const config: InlineConfig = {
    configFile: path.resolve('vite.config.mjs'),
    root: `${contractsFolder}/${page}`,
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
