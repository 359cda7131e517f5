import { spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { AgentQueue } from '@nearlend/rules/vocabulary';
import { ClaimDesk } from './components/ClaimDesk';
import { DisputeDesk } from './components/DisputeDesk';
import { ClaimEntry, DisputeEntry, PaymentEntry } from './components/Entries';

/** A queue with a `Desk` has cases to open, and closed ones. The route's `param` names the open case. */
export const QUEUES = {
  [AgentQueue.CLAIMS]: {
    Entry: ClaimEntry,
    Desk: ClaimDesk,
    param: 'claim',
    icon: 'shield-outline',
    prompt: 'Choose a claim',
    about:
      'Open claims are listed soonest due first, and closed ones latest first.',
  },
  [AgentQueue.DISPUTES]: {
    Entry: DisputeEntry,
    Desk: DisputeDesk,
    param: 'booking',
    icon: 'swap-horizontal-outline',
    prompt: 'Choose a dispute',
    about:
      'When two members disagree about a handover, their money waits here.',
  },
  [AgentQueue.PAYMENTS]: {
    Entry: PaymentEntry,
    icon: 'card-outline',
    prompt: 'Stuck payments',
    about: `One that has failed for ${spanInWords(LIMITS.paymentStuckAfter)} is listed until it goes through. It is tried again by itself, so look for the cause at the provider.`,
  },
};
