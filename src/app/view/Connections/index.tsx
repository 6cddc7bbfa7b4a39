import type { ReactElement } from 'react'

import { VERBATIM } from '/app/view/AddUrl/verbatim'
import { goBack } from '/app/view/navigation'
import type { ServiceScreens } from '/app/view/routes/services'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Screen } from '/ui/Screen'
import { Select } from '/ui/Select'
import { Switch } from '/ui/Switch'
import { TextField } from '/ui/TextField'

import { useConnectionForm } from './useConnectionForm'

const SQL_KINDS = ['remoteDb', 'remoteDistributed'] as const
const EXAMPLES = {
  python: 'http://127.0.0.1:4327',
  remoteDb: 'https://…/sql/postgis',
  remoteDistributed: 'https://…/sql/trino'
}

export const ConnectionScreen = (
  props: ServiceScreens['connection']
): ReactElement => {
  const { draft, errors, change, task, test, runTest, save, remove } =
    useConnectionForm(props)
  const isSql = draft.kind !== 'python'

  return (
    <Screen
      title={t(
        isSql ? 'services.connection.title' : 'services.connection.pythonTitle'
      )}
      onBack={goBack}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t('services.connection.test')}
            busy={test.isRunning}
            onPress={runTest}
          />
          <Button grow label={t('common.save')} onPress={save} />
        </>
      }
    >
      {isSql && (
        <>
          <Select
            label={t('services.connection.kind')}
            options={SQL_KINDS.map(value => ({
              value,
              label: t(`services.connection.kinds.${value}`)
            }))}
            value={draft.kind}
            onChange={kind => change({ kind })}
          />
          <TextField
            label={t('services.connection.name')}
            value={draft.name}
            onChangeText={name => change({ name })}
          />
        </>
      )}
      <TextField
        {...VERBATIM}
        required
        label={t('services.connection.url')}
        placeholder={EXAMPLES[draft.kind]}
        inputMode="url"
        value={draft.url}
        error={errors.url}
        onChangeText={url => change({ url })}
      />
      <TextField
        {...VERBATIM}
        label={t('services.connection.user')}
        value={draft.user}
        error={errors.user}
        onChangeText={user => change({ user })}
      />
      <TextField
        {...VERBATIM}
        secureTextEntry
        label={t('services.connection.password')}
        hint={t('offline.url.headerHint')}
        value={draft.password ?? ''}
        onChangeText={password => change({ password })}
      />
      {isSql && (
        <Switch
          label={t('services.connection.allowWrites')}
          value={draft.allowsWrites}
          onChange={allowsWrites => change({ allowsWrites })}
        />
      )}
      {test.outcome}
      {task.error && <Notice tone="error" message={task.error} />}
      {remove && (
        <Button variant="text" label={t('common.remove')} onPress={remove} />
      )}
    </Screen>
  )
}
