export { discardDraft, listDrafts, saveDraft } from './drafts'
