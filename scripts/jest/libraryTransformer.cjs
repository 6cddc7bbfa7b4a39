// Plain libraries need only their imports rewritten, which esbuild does many times faster than Babel.
const { createHash } = require('node:crypto')
const { pathToFileURL } = require('node:url')

const esbuild = require('esbuild')

const MODULE_SYNTAX = /(^|[;}])\s*(import|export)\s*[\s{*'"]/m

module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha1')
      .update(esbuild.version + file)
      .update(source)
      .digest('hex'),
  process: (source, file) =>
    MODULE_SYNTAX.test(source)
      ? esbuild.transformSync(source, {
          format: 'cjs',
          supported: { 'dynamic-import': false },
          define: { 'import.meta.url': JSON.stringify(pathToFileURL(file)) }
        })
      : { code: source }
}
