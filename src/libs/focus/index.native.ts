import type { UseFocusScope } from './types'

/** On phones the system moves the focus. */
export const useFocusScope: UseFocusScope = () => undefined
