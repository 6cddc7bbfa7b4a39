import { BareMessenger } from 'post-me'

import { serve } from '/workers/calls'

import { storageMethods } from './storageMethods'

serve(new BareMessenger(self as unknown as Worker), storageMethods)
