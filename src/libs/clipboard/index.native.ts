import Clipboard from '@react-native-clipboard/clipboard'

import type { TextClipboard } from './types'

export const clipboard: TextClipboard = {
  copy: async text => Clipboard.setString(text)
}
