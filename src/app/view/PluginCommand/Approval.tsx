import { type ReactElement, useEffect, useState } from 'react'

import type { Proposal } from '/app/domain/plugins/models/Proposal'
import { hostOf } from '/app/domain/sources/services/address'
import { countText } from '/app/view/Table/valueText'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Facts } from '/ui/Facts'
import { Screen } from '/ui/Screen'
import { Text } from '/ui/Text'

import { EditList } from './EditList'
import { RequestDetails } from './RequestDetails'
import type { Question } from './useCommand'
import { Verbatim } from './Verbatim'

/** The button appears where the last one was, so a double tap must not reach it. */
const ARMING_MS = 500

const titleOf = (proposal: Proposal): string =>
  t(`plugins.approve.${proposal.kind}.title`, {
    host: 'request' in proposal ? hostOf(proposal.request.url) : '',
    name: 'layer' in proposal ? proposal.layer.name : ''
  })

const Details = ({ proposal }: { proposal: Proposal }): ReactElement => {
  switch (proposal.kind) {
    case 'request':
      return <RequestDetails {...proposal.request} />
    case 'edits':
      return <EditList {...proposal} />
    case 'sql':
      return (
        <>
          <Text color="textSecondary">{t('plugins.approve.sqlHint')}</Text>
          <Verbatim text={proposal.sql} />
        </>
      )
    case 'layer':
      return (
        <Facts
          facts={[
            {
              label: t('plugins.approve.features'),
              value: countText(proposal.layer.featureCount)
            },
            {
              label: t('plugins.approve.fields'),
              value:
                proposal.layer.fields.map(({ name }) => name).join(', ') || null
            }
          ]}
        />
      )
  }
}

export const Approval = ({
  proposal,
  answer,
  ...header
}: Question & { title: string; subtitle: string }): ReactElement => {
  const [armedFor, setArmedFor] = useState<Proposal | null>(null)
  useEffect(() => {
    const timer = setTimeout(() => setArmedFor(proposal), ARMING_MS)
    return () => clearTimeout(timer)
  }, [proposal])

  return (
    <Screen
      {...header}
      onBack={() => answer(false)}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t('plugins.approve.deny')}
            onPress={() => answer(false)}
          />
          <Button
            grow
            label={t(`plugins.approve.${proposal.kind}.action`)}
            disabled={armedFor !== proposal}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text role="heading" aria-level={2} variant="strong">
        {titleOf(proposal)}
      </Text>
      <Details proposal={proposal} />
    </Screen>
  )
}
