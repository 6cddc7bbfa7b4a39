import { DOCUMENT_PART } from './document'
import { readJsonPart } from './files'
import { startPage } from './start'

void startPage(readJsonPart(DOCUMENT_PART))
