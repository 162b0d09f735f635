const EMAIL = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;

/** One plain address: no name, no list and no line break. */
export function isEmail(text: string): boolean {
  return text.length <= 254 && EMAIL.test(text);
}

const NAME_BEFORE_ADDRESS = /(^|[\s,;])("[^"]*"\s*|([^\s,;<>@]+ +)+)</g;

/** What was typed, or pasted from a mail program, as a list. Check each with `isEmail`. */
export function splitAddresses(text: string): string[] {
  return text
    .toLowerCase()
    .replace(NAME_BEFORE_ADDRESS, ' ')
    .split(/[\s,;<>]+|mailto:/)
    .filter(Boolean);
}
