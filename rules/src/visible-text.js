// Blanks that take up room, but that Unicode does not class as white space.
const BLANKS = /[\u2800\u3164\uffa0]/gu;
const UNSEEN =
  /(?!\s)[\p{Default_Ignorable_Code_Point}\p{Cc}\ufff9-\ufffb]|\ufeff/gu;
const UNSEEN_START = /^[\s\p{Default_Ignorable_Code_Point}]+/u;
const BREAKS = /[\t-\r\u0085\u2028\u2029]+/gu;
// These reorder the text that follows them, even past the end of the field.
const OVERRIDES_AND_CONTROLS = /[\u202a-\u202e\u2066-\u2069\p{Cc}]/gu;

const EMOJI =
  /\p{Regional_Indicator}{2}|[\d#*]\ufe0f?\u20e3|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\ufe0f)?(?:\u200d\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\ufe0f)?){0,3}/gu;

/** How many characters a reader would count. An emoji is one, however it is put together. */
export const visibleLength = (text) =>
  [
    ...text
      .replace(EMOJI, '*')
      .replace(BLANKS, ' ')
      .replace(UNSEEN, '')
      .normalize('NFC')
      .trim(),
  ].length;

/** Joiners stay, since emoji and scripts such as Persian need them. */
export const asOneLine = (text) =>
  text
    .replace(BREAKS, ' ')
    .replace(BLANKS, ' ')
    .replace(OVERRIDES_AND_CONTROLS, '')
    .replace(UNSEEN_START, '')
    .trimEnd();
