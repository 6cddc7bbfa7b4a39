import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { prepareStorage } from '/app/domain/projects/services'
import { errorText, t } from '/locales/translate'
import { Screen } from '/ui/Screen'

import { CrashNotice } from './CrashNotice'

const prepare = async (): Promise<true> => {
  await prepareStorage()
  return true
}

/** Holds the app back until what the last run left unfinished has been cleared. */
export const PreparedStorage = ({
  children
}: {
  children: ReactNode
}): ReactNode => {
  const {
    data: ready,
    error,
    refetch
  } = useQuery({ queryKey: ['storage'], queryFn: prepare })
  if (!error) return ready && children
  return (
    <Screen title={t('projects.cannotStart')}>
      <CrashNotice reason={errorText(error)} onRetry={() => void refetch()} />
    </Screen>
  )
}
