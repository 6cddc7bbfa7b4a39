import type { ReactElement } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'

import { useStyles } from '/app/theme'
import { goBack } from '/app/view/navigation'
import type { ScreenProps } from '/app/view/routes'
import { StyleKeeper } from '/app/view/Style/StyleKeeper'
import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Screen } from '/ui/Screen'

import { MapCanvas } from './MapCanvas'
import { MapControls } from './MapControls'
import { PanelOutlet } from './PanelOutlet'
import { OpenProjectContext, StageContext } from './stage/contexts'
import { makeStyles } from './styles'
import { useMapScreen } from './useMapScreen'

export const MapScreen = (props: ScreenProps['map']): ReactElement | null => {
  const styles = useStyles(makeStyles)
  const { stage, openProject, error } = useMapScreen(props)

  if (!openProject) {
    return error === null ? null : (
      <Screen title={t('map.cannotOpen')} onBack={goBack}>
        <Notice tone="error" message={error} />
      </Screen>
    )
  }
  return (
    <StageContext value={stage}>
      <OpenProjectContext value={openProject}>
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
          <View
            style={styles.area}
            onLayout={({ nativeEvent }) => stage.size.set(nativeEvent.layout)}
          >
            <MapCanvas />
            <MapControls />
            <PanelOutlet />
            <StyleKeeper />
          </View>
        </KeyboardAvoidingView>
      </OpenProjectContext>
    </StageContext>
  )
}
