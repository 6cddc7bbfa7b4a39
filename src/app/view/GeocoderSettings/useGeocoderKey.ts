import { useEffect, useState } from 'react'

import {
  readGeocoderKey,
  saveGeocoderKey
} from '/app/domain/geocoding/services/geocoderKey'
import { toastError } from '/ui/Toast'

export const useGeocoderKey = (): [string, (key: string) => void] => {
  const [key, setKey] = useState<string | null>(null)
  useEffect(() => {
    readGeocoderKey().then(
      stored => setKey(typed => typed ?? stored),
      toastError
    )
  }, [])

  return [
    key ?? '',
    typed => {
      setKey(typed)
      saveGeocoderKey(typed.trim()).catch(toastError)
    }
  ]
}
