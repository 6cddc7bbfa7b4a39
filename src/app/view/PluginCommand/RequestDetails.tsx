import type { ReactElement } from 'react'

import type { Request } from '/app/domain/plugins/models/Proposal'
import { t } from '/locales/translate'
import { Section } from '/ui/Section'
import { Text } from '/ui/Text'

import { Verbatim } from './Verbatim'

const READABLE: Record<string, string> = { '\\n': '\n', '\\"': '"' }

/** A prompt is hard to check as one line of escapes. */
const unescaped = (json: string): string =>
  json.replace(/\\./g, escape => READABLE[escape] ?? escape)

export const RequestDetails = ({
  method,
  url,
  body,
  hasKey
}: Request): ReactElement => (
  <>
    <Section title={t('plugins.approve.address')}>
      <Verbatim text={`${method} ${url}`} />
      {hasKey && (
        <Text variant="small" color="textSecondary">
          {t('plugins.approve.withKey')}
        </Text>
      )}
    </Section>
    <Section title={t('plugins.approve.body')}>
      {body === null ? (
        <Text>{t('plugins.approve.noBody')}</Text>
      ) : (
        <Verbatim text={unescaped(body)} />
      )}
    </Section>
  </>
)
