import type { ReactElement } from 'react'

import { goBack } from '/app/view/navigation'
import libraries from '/assets/licences.json'
import { t } from '/locales/translate'
import { inform } from '/ui/Dialog/prompts'
import { List, ListItem } from '/ui/List'
import { Screen } from '/ui/Screen'

const showLicence = ({
  name,
  licence,
  text
}: (typeof libraries)[number]): void =>
  inform(name, text || `${licence}\n\n${t('about.libraries.noText')}`)

export const LicencesScreen = (): ReactElement => (
  <Screen
    title={t('about.libraries.title')}
    subtitle={t('about.libraries.count', { count: libraries.length })}
    onBack={goBack}
  >
    <List>
      {libraries.map(library => (
        <ListItem
          key={library.name}
          title={library.name}
          subtitle={library.licence}
          onPress={() => showLicence(library)}
        />
      ))}
    </List>
  </Screen>
)
