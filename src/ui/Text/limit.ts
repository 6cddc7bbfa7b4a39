import { createContext } from 'react'

/** How many times the system may enlarge the text of a part that floats over the map. */
export const TextScaleLimit = createContext<number | undefined>(undefined)
