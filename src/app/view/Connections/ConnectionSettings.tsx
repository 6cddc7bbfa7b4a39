import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import type { Connection } from '/app/domain/connections/models/Connection'
import { useSettings } from '/app/view/data'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Stack } from '/ui/Stack'

import { useConnectionTest } from './useConnectionTest'

const ConnectionRow = ({
  connection
}: {
  connection: Connection
}): ReactElement => {
  const test = useConnectionTest()
  const { id, kind, name, url, allowsWrites } = connection
  const access = t(
    allowsWrites ? 'services.connection.writes' : 'services.connection.readOnly'
  )

  return (
    <Stack gap="s">
      <List>
        <ListItem
          title={kind === 'python' ? url : name}
          subtitle={
            kind === 'python'
              ? undefined
              : `${t(`services.connection.kinds.${kind}`)} · ${access}`
          }
          onPress={() => {
            test.clear()
            openScreen('connection', { kind, connectionId: id })
          }}
          trailing={
            <Button
              variant="text"
              label={t('services.connection.test')}
              busy={test.isRunning}
              onPress={() => test.run(connection)}
            />
          }
        />
      </List>
      {test.outcome}
    </Stack>
  )
}

export const ConnectionSettings = (): ReactElement => {
  const { connections } = useSettings()
  const python = connections.find(({ kind }) => kind === 'python')

  return (
    <>
      <Section title={t('services.connection.kinds.python')}>
        {python ? (
          <ConnectionRow connection={python} />
        ) : (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('services.connection.addPython')}
            onPress={() => openScreen('connection', { kind: 'python' })}
          />
        )}
      </Section>
      <Section title={t('services.connection.databases')}>
        {connections
          .filter(({ kind }) => kind !== 'python')
          .map(connection => (
            <ConnectionRow key={connection.id} connection={connection} />
          ))}
        <Button
          variant="secondary"
          icon={Plus}
          label={t('services.connection.add')}
          onPress={() => openScreen('connection', { kind: 'remoteDb' })}
        />
      </Section>
    </>
  )
}
