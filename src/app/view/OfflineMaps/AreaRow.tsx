import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import type { SavedArea } from '/app/domain/offline/models/SavedArea'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Row, Stack } from '/ui/Stack'

import { styles } from './styles'
import { useAreaRow } from './useAreaRow'

export const AreaRow = ({ area }: { area: SavedArea }): ReactElement => {
  const {
    status,
    fraction,
    error,
    skipFailing,
    isStopped,
    toggle,
    show,
    remove
  } = useAreaRow(area)
  const { name } = area

  return (
    <>
      <ListItem
        title={name}
        subtitle={fraction === null ? status : undefined}
        onPress={show}
        trailing={
          <Row gap="none">
            {fraction !== null && (
              <IconButton
                icon={isStopped ? Play : Pause}
                label={t(
                  isStopped ? 'offline.area.resume' : 'offline.area.pause',
                  { name }
                )}
                onPress={toggle}
              />
            )}
            <IconButton
              icon={Trash}
              label={t('offline.area.delete', { name })}
              onPress={remove}
            />
          </Row>
        }
      />
      {fraction !== null && (
        <Stack gap="s" style={styles.underRow}>
          <Progress label={status} fraction={fraction} />
          {error && (
            <Notice tone="error" message={error.text}>
              {error.canSkip ? (
                <Button
                  variant="text"
                  label={t('offline.area.skip')}
                  onPress={skipFailing}
                />
              ) : undefined}
            </Notice>
          )}
        </Stack>
      )}
    </>
  )
}
