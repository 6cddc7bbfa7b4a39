import { Geos } from '/engine/geos/Geos'

let loading: Promise<Geos> | undefined

const load = async (): Promise<Geos> => {
  // GEOS is under the LGPL. This import keeps it in a file of its own, which can be replaced.
  const { default: initGeos } = await import('geos-wasm')
  let lastError = ''
  const api = await initGeos({
    // The default handler throws through C++, which leaks its stack.
    errorHandler: message => void (lastError = message),
    noticeHandler: () => undefined
  })
  return new Geos(api, () => lastError)
}

export const loadGeos = (): Promise<Geos> => (loading ??= load())
