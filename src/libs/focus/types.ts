import type { RefObject } from 'react'
import type { View } from 'react-native'

/** Gives a ref for a view that takes the keyboard's focus when it opens, and hands it back when it closes. */
export type UseFocusScope = () => RefObject<View | null> | undefined
