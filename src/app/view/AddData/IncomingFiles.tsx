import FileUp from 'lucide-react-native/icons/file-up'
import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { openProjectId } from '/app/view/navigation'
import { incomingFiles } from '/libs/incomingFiles'
import { t } from '/locales/translate'
import { EmptyState } from '/ui/EmptyState'
import { toastError } from '/ui/Toast'

import { makeStyles } from './styles'

/** Takes files that are dropped on the window, or opened with or shared to the app. */
export const IncomingFiles = (): ReactElement | null => {
  const styles = useStyles(makeStyles)
  const [isHovering, setIsHovering] = useState(false)

  useEffect(
    () =>
      incomingFiles.listen({
        onHover: setIsHovering,
        onError: toastError,
        onFiles: picked =>
          void import('./openFiles')
            .then(({ openFiles }) => openFiles(picked, openProjectId()))
            .catch(toastError)
      }),
    []
  )

  return isHovering ? (
    <View style={styles.dropZone}>
      <EmptyState icon={FileUp} title={t('files.addData.drop')} />
    </View>
  ) : null
}
