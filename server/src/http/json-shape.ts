import { Refusal } from '@rollbook/core/sync/wire';

// A body within the size limit can still cost far more once parsed: `[{},{},…]` grows about twentyfold.

const DEEPEST = 16;
const MOST_VALUES = 250_000;

/** The index of the quote that ends the string which opens at `start`. */
function endOfString(json: string, start: number): number {
  for (let at = json.indexOf('"', start + 1); at >= 0; at = json.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (json[at - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return at;
  }
  return json.length;
}

/** Looks at the text alone and builds nothing. Whether it is valid JSON is for the parser to say. */
export function refusalOfShape(json: string): Refusal | null {
  let depth = 0;
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') at = endOfString(json, at);
    else if (character === ']' || character === '}') depth--;
    else if (character === ',') values++;
    else if (character === '[' || character === '{') {
      depth++;
      values++;
    }
    if (depth > DEEPEST) return new Refusal('too_large', `A body is nested at most ${DEEPEST} deep.`);
    if (values > MOST_VALUES) return new Refusal('too_large', `A body holds at most ${MOST_VALUES} values.`);
  }
  return null;
}
