import type { TextClipboard } from './types'

export const clipboard: TextClipboard = {
  copy: text => navigator.clipboard.writeText(text)
}
