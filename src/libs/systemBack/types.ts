/** Hears the system's way of going back. The handler gives true if it took it. Gives the stop function. */
export type OnSystemBack = (handler: () => boolean) => () => void
