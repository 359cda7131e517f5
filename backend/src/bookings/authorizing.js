/** A stored status that no member sees: the dates are held while the card is authorized. */
export const AUTHORIZING = 'authorizing';
