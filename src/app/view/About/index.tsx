import Scale from 'lucide-react-native/icons/scale'
import type { ReactElement } from 'react'

import { goBack, openScreen } from '/app/view/navigation'
import { VERSION } from '/constants/version'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Screen } from '/ui/Screen'
import { Section } from '/ui/Section'
import { Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

const PRIVACY = ['promise', 'backups', 'secrets'] as const
const CREDITS = [
  'basemap',
  'coordinates',
  'colors',
  'engines',
  'typeface',
  'translations'
] as const

export const AboutScreen = (): ReactElement => (
  <Screen title={t('about.title')} onBack={goBack}>
    <Stack gap="xs">
      <Text variant="title">{t('about.name')}</Text>
      <Text>{t('about.version', { version: VERSION })}</Text>
      <Text color="textSecondary">{t('about.openSource')}</Text>
    </Stack>
    <List>
      <ListItem
        icon={Scale}
        title={t('about.libraries.title')}
        onPress={() => openScreen('licences', {})}
      />
    </List>
    <Section title={t('about.privacy.title')}>
      {PRIVACY.map(name => (
        <Text key={name}>{t(`about.privacy.${name}`)}</Text>
      ))}
    </Section>
    <Section title={t('about.credits.title')}>
      {CREDITS.map(name => (
        <Text key={name} variant="small">
          {t(`about.credits.${name}`)}
        </Text>
      ))}
    </Section>
  </Screen>
)
