import type { Permissions } from './types'

const BROWSER_NAMES = { location: 'geolocation', camera: 'camera' } as const

const check: Permissions['check'] = name =>
  navigator.permissions.query({ name: BROWSER_NAMES[name] }).then(
    ({ state }) => (state === 'prompt' ? 'undecided' : state),
    // Some browsers have no camera permission to query.
    () => 'undecided'
  )

/** A browser prompts at first use, so there is nothing to ask ahead of it. */
export const permissions: Permissions = {
  check,
  request: check,
  openSettings: null
}
