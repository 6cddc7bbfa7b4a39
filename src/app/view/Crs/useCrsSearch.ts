import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { resolveCrs } from '/geo/crs/resolve'
import { type CrsEntry, searchCrs } from '/geo/crs/search'
import type { Crs, LonLat } from '/geo/types'
import { toastError } from '/ui/Toast'

interface CrsSearch {
  text: string
  setText: (text: string) => void
  /** Undefined while the table loads. */
  entries: CrsEntry[] | undefined
  choose: (code: string) => void
}

export const useCrsSearch = (
  near: LonLat | undefined,
  onChoose: (crs: Crs) => void
): CrsSearch => {
  const [text, setText] = useState('')
  const { data: entries } = useQuery({
    queryKey: ['crs', text, near],
    queryFn: () => searchCrs(text, near),
    placeholderData: keepPreviousData
  })
  return {
    text,
    setText,
    entries,
    choose: code => void resolveCrs(code).then(onChoose, toastError)
  }
}
