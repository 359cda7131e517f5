import { spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { AgentQueue } from '@nearlend/rules/vocabulary';
import { ClaimDesk } from './components/ClaimDesk';
import { DisputeDesk } from './components/DisputeDesk';
import {
  ClaimEntry,
  DisputeEntry,
  PaymentEntry,
  ReportEntry,
} from './components/Entries';
import { ReportDesk } from './components/ReportDesk';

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
  [AgentQueue.REPORTS]: {
    label: 'Moderation',
    Entry: ReportEntry,
    Desk: ReportDesk,
    param: 'report',
    icon: 'flag-outline',
    prompt: 'Choose a report',
    about:
      'Members report items, members, reviews and chats. A suspended member is restored from a closed report.',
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
