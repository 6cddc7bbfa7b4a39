import { BareMessenger } from 'post-me'

import { jobList } from '/engine/jobs/jobList'
import { serve } from '/workers/calls'

import { createEngineMethods } from './engineMethods'

serve(
  new BareMessenger(self as unknown as Worker),
  createEngineMethods(jobList)
)
