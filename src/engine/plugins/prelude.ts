/**
 * Runs inside the sandbox before the plugin, and builds the `gismap` object. It guards nothing,
 * since a plugin can change whatever it sees: every check is made outside.
 */
export const PRELUDE = `(given, openFeatures, nextFeatures, answerTo) => {
  const { input, project, startedAt } = JSON.parse(given)

  // A command runs again after each call, and must then make the same calls.
  const Clock = Date
  Clock.now = () => startedAt
  globalThis.Date = new Proxy(Clock, {
    apply: () => new Clock(startedAt).toString(),
    construct: (target, args, made) => Reflect.construct(target, args.length ? args : [startedAt], made)
  })
  let seed = startedAt | 0
  Math.random = () => {
    seed = (seed + 0x6d2b79f5) | 0
    let bits = Math.imul(seed ^ (seed >>> 15), seed | 1)
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61)
    return ((bits ^ (bits >>> 14)) >>> 0) / 4294967296
  }

  const outside = call => {
    const answer = answerTo(JSON.stringify(call))
    return new Promise(resolve => answer && resolve(JSON.parse(answer)))
  }

  globalThis.gismap = {
    layers: project.layers,
    sqlFunctions: project.sqlFunctions,
    *features(layerId) {
      const cursor = openFeatures(String(layerId))
      for (let page; (page = JSON.parse(nextFeatures(cursor))).length; ) yield* page
    },
    fetch: (url, options) => outside({ ...options, to: 'address', url }),
    askModel: (messages, options) => outside({ ...options, to: 'model', messages })
  }

  return async (loading, commandId) => {
    const command = (await loading)[commandId]
    if (typeof command !== 'function') throw new Error('It exports no function named ' + commandId)
    return JSON.stringify((await command(input)) ?? null)
  }
}`
