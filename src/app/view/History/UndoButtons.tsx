import Redo from 'lucide-react-native/icons/redo-2'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'

/** Each is undefined while there is nothing for it to do. */
export interface UndoActions {
  undo: (() => void) | undefined
  redo: (() => void) | undefined
}

export const UndoButtons = ({ undo, redo }: UndoActions): ReactElement => (
  <>
    <IconButton
      icon={Undo}
      label={t('common.undo')}
      disabled={!undo}
      onPress={() => undo?.()}
    />
    <IconButton
      icon={Redo}
      label={t('common.redo')}
      disabled={!redo}
      onPress={() => redo?.()}
    />
  </>
)
