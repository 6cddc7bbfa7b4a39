import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SceneFrame } from './SceneFrame'
import type { SceneViewProps } from './types'
import { useSceneLink } from './useSceneLink'

/** Fills its parent. `placeholder` covers it until it has started. */
export const SceneView = ({
  label,
  placeholder,
  ...props
}: SceneViewProps & {
  label: string
  placeholder: ReactNode
}): ReactElement => {
  const { link, frame, hasStarted, isBusy } = useSceneLink(props)
  return (
    <View testID="map" aria-busy={isBusy} style={StyleSheet.absoluteFill}>
      <SceneFrame
        ref={frame}
        label={label}
        onMessage={link.receive}
        onStop={link.stop}
      />
      {!hasStarted && placeholder}
    </View>
  )
}
