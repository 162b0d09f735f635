const EMAIL = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;

/** One plain address: no name, no list and no line break. */
export function isEmail(text: string): boolean {
  return text.length <= 254 && EMAIL.test(text);
}
