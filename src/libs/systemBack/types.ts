/** Hears the system's way of going back. The handler gives true if it took it. Gives the stop function. */
export type OnSystemBack = (handler: () => boolean) => () => void

/** Hears a Back that no handler took. The handler gives false to let it leave the app. */
export type OnUnhandledBack = (
  handler: (cause: 'back' | 'escape') => boolean
) => () => void
