import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { followDeviceLanguage } from '/locales/deviceLanguage'

/** Holds the app back until its text is in the device's language. If that fails to load, it goes on in English. */
export const Translated = ({ children }: { children: ReactNode }): ReactNode =>
  useQuery({ queryKey: ['language'], queryFn: followDeviceLanguage })
    .isFetched && children
