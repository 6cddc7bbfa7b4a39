import { type ReactElement, useState } from 'react'
import { type LayoutRectangle, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ResumableZoom } from 'react-native-zoom-toolkit'

import { useStyles } from '/app/theme'

import { Photo } from './Photo'
import { makeStyles } from './styles'

const MOST_ZOOM = 6

/** Zooms with a pinch or a double tap. On Android a modal needs a gesture root of its own. */
export const ZoomablePhoto = ({
  projectId,
  name
}: {
  projectId: string
  name: string
}): ReactElement => {
  const styles = useStyles(makeStyles)
  const [room, setRoom] = useState<LayoutRectangle>()

  return (
    <View
      style={styles.zoom}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <GestureHandlerRootView>
        <ResumableZoom maxScale={MOST_ZOOM}>
          <View style={{ width: room?.width, height: room?.height }}>
            <Photo projectId={projectId} name={name} />
          </View>
        </ResumableZoom>
      </GestureHandlerRootView>
    </View>
  )
}
