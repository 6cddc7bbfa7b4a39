import type { ReactElement } from 'react'

import type { ImportPlan } from '/app/domain/importing/models/ImportPlan'
import { messageText } from '/locales/translate'
import { Notice } from '/ui/Notice'

/** An archive of photos would give one error for each. */
const MOST_SHOWN = 3

interface ImportErrorsProps {
  error: string | null
  plan: ImportPlan | null
}

export const ImportErrors = ({
  error,
  plan
}: ImportErrorsProps): ReactElement => {
  const unread = plan?.sources.flatMap(source =>
    source.error ? [messageText(source.error)] : []
  )
  return (
    <>
      {[...(error ? [error] : []), ...(unread ?? [])]
        .slice(0, MOST_SHOWN)
        .map(message => (
          <Notice key={message} tone="error" message={message} />
        ))}
    </>
  )
}
