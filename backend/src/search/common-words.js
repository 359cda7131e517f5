/* English words that say little about which thing is meant. */
import { plainForm } from './word-forms.js';

const setOf = (words) => new Set(words.trim().split(/\s+/));

/** Join words without being part of any name. */
export const GLUE = setOf('a an the and n of my our your some x by');

/** In a title, these lead to what comes with the thing. */
export const BEFORE_EXTRAS = setOf(
  'and with plus inc incl including includes or',
);

/** These lead to what the thing is for, or where it goes. */
export const BEFORE_PURPOSE = setOf(
  'for to fits fit suits compatible in on from like without no not',
);

/** How people ask for a thing. A search does without them. */
export const FILLER = setOf(`
  ${[...GLUE].join(' ')} with or for to in on from at into onto off out about so as if but than
  i im id ive d m ll ve we me us you it its this that these those them their his her there here
  is are am be was do does did can could would will should may might has have had got get gets
  who what which where how when any anyone anybody someone somebody something anything thing things
  stuff need needs needed want wants wanted wanting like looking look searching seeking find require
  required after help use using hire hiring rent rental rentals renting borrow borrowing lend lending
  loan please pls thanks hi hello near nearby nearest local locally around available just really very
  cheap cheapest affordable good decent best nice proper asap urgent urgently now today tonight
  tomorrow next weekend week weeks day days hour hours month months few couple
  monday tuesday wednesday thursday friday saturday sunday`);

/** Filler before "for" or "to", as in "tool for sanding". */
export const ANY_THING = setOf(
  'tool tools machine device gadget equipment gear kit item',
);

/** Say that there are several parts. An item need not repeat them. */
export const PACKAGING = setOf('set sets kit kits bundle package combo');

/** Describe a thing. Sharing only these makes no partial match. */
export const DESCRIBING = setOf(`
  ${[...PACKAGING].join(' ')} pack pair lot system unit model edition version series type
  style size only body new old used vintage original standard basic classic deluxe premium pro
  professional plus max mini ultra super extra full complete spare big large medium small little long
  short tall high low wide heavy duty lightweight single double twin triple adult adults mens womens
  ladies kids electric manual automatic digital petrol gas diesel cordless corded wireless portable
  compact folding indoor outdoor black white grey gray silver gold red orange yellow green blue purple
  pink brown clear steel aluminium aluminum metal wood wooden plastic carbon sleeps seats great perfect
  excellent ideal up`);

const ALIKE = [
  'kid child junior youth',
  'woman lady female',
  'man gent male',
  'big large',
  'small little mini',
  'wood wooden',
  'shelf shelving',
  'petrol gas gasoline',
  'cordless rechargeable',
  'folding foldable collapsible',
  'outdoor outside exterior',
  'indoor inside interior',
  'round circular',
  'photo photography photographic',
].map((group) => group.split(' ').map(plainForm));

/** Words that describe a thing in the same way. */
export const wordsLike = (word) =>
  ALIKE.find((group) => group.includes(plainForm(word))) ?? [];
