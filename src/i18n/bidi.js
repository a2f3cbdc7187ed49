// Invisible control characters of the Unicode Bidirectional Algorithm.
export const LEFT_TO_RIGHT_MARK = '\u200e';
export const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export const isolateLeftToRight = (text) => LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;

/** `text` takes the direction of its first letter, or left-to-right if it has no letter. */
export const isolateDirection = (text) => FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
