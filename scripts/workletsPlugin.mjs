import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { projectRoot } from './system/commands.mjs'

// Inside node_modules, so that a new install starts afresh.
const cacheFolder = path.join(projectRoot, 'node_modules', '.cache', 'worklets')

const compile = async (code, filename) => {
  const { transformAsync } = await import('@babel/core')
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [
      [
        'react-native-worklets/plugin',
        { disableSourceMaps: true, omitNativeOnlyData: true }
      ]
    ]
  })
  return result.code
}

/** Without this Babel pass a drag silently does nothing. It is most of a build's time, so it is cached. */
export const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|worklets|gesture-handler|reorderable-list|zoom-toolkit)\/.*\.js$/,
      code: /worklet|useAnimated|useDerivedValue|Gesture\./
    },
    handler: async (code, filename) => {
      const cached = path.join(
        cacheFolder,
        createHash('sha1').update(code).digest('hex')
      )
      if (!existsSync(cached)) {
        mkdirSync(cacheFolder, { recursive: true })
        writeFileSync(cached, await compile(code, filename))
      }
      return { code: readFileSync(cached, 'utf8'), map: null }
    }
  }
}
