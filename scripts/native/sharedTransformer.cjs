// Metro transforms every file once for each platform, though only a file that uses `Platform` comes
// out differently. In the check, the second bundle takes the others from the first.
const { createHash } = require('node:crypto')
const { existsSync, readFileSync, writeFileSync } = require('node:fs')

const metro = require('metro-transform-worker')

exports.getCacheKey = metro.getCacheKey

exports.transform = async (config, root, filename, source, options) => {
  const transform = () =>
    metro.transform(config, root, filename, source, options)
  if (options.type === 'asset' || source.includes('Platform'))
    return transform()

  const key = createHash('sha1')
    .update(JSON.stringify([filename, { ...options, platform: null }]))
    .update(source)
    .digest('hex')
  const path = `${process.env.SHARED_TRANSFORMS}/${key}.json`
  if (existsSync(path)) return JSON.parse(readFileSync(path, 'utf8'))
  const result = await transform()
  writeFileSync(path, JSON.stringify(result))
  return result
}
