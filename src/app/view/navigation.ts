import {
  createNavigationContainerRef,
  StackActions
} from '@react-navigation/native'

import type { PanelRequest, ScreenName, ScreenProps } from '/app/view/routes'

export const navigation =
  createNavigationContainerRef<Record<string, object | undefined>>()

export const openScreen = <Name extends ScreenName>(
  name: Name,
  props: ScreenProps[Name]
): void => navigation.dispatch(StackActions.push(name, props))

export const goBack = (): void => navigation.goBack()

/** Leads from anywhere to a project's map, which keeps its state if it is already open. */
export const showOnMap = (projectId: string, panel?: PanelRequest): void => {
  const stack = navigation.getRootState()?.routes ?? []
  const open = stack.find(
    ({ name, params }) =>
      name === 'map' && (params as ScreenProps['map']).projectId === projectId
  )
  const map = { key: open?.key, name: 'map', params: { projectId, panel } }
  navigation.resetRoot({
    index: 1,
    routes: [{ key: stack[0]?.key, name: 'projects' }, map]
  })
}

/** The project whose map is open, on top or under another screen. */
export const openProjectId = (): string | undefined =>
  (
    navigation.getRootState()?.routes.find(({ name }) => name === 'map')
      ?.params as ScreenProps['map'] | undefined
  )?.projectId
