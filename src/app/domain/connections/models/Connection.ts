export type ConnectionKind = 'remoteDb' | 'remoteDistributed' | 'python'

/** A server of the user's own. Its password is in the secure store. */
export interface Connection {
  id: string
  kind: ConnectionKind
  name: string
  /** With no slash at the end. */
  url: string
  user: string
  /** Lets SQL change the remote data. */
  allowsWrites: boolean
}
