import { existsSync, readdirSync, readFileSync } from 'node:fs'

import { reactNative, run } from './run.mjs'

const manifestOf = folder =>
  JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'))

const nativeLibraries = () =>
  Object.keys(manifestOf('.').devDependencies).filter(
    name =>
      name !== 'react-native' &&
      ['build.gradle', 'build.gradle.kts'].some(file =>
        existsSync(`node_modules/${name}/android/${file}`)
      )
  )

export const checkAutolinking = async () => {
  const { dependencies } = JSON.parse(await reactNative('config'))
  const libraries = nativeLibraries()
  const unlinked = libraries.filter(name => {
    const platforms = dependencies[name]?.platforms
    return !platforms?.android || !platforms.ios
  })
  if (unlinked.length > 0)
    throw new Error(`Not linked on both platforms: ${unlinked.join(', ')}`)
  return `${libraries.length} native libraries`
}

export const checkCodegen = async folder => {
  const output = `${folder}/codegen`
  await run(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['-p', '.', '-t', 'all', '-o', output]
  ])
  const generated = readdirSync(output, { recursive: true }).join('\n')
  const specs = nativeLibraries().flatMap(
    name => manifestOf(`node_modules/${name}`).codegenConfig?.name ?? []
  )
  const missing = specs.filter(spec => !generated.includes(spec))
  if (missing.length > 0)
    throw new Error(`Codegen wrote nothing for ${missing.join(', ')}`)
  return `${specs.length} specs`
}
