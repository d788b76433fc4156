import isEmail from 'validator/lib/isEmail';
import trim from 'validator/lib/trim';

export const SIGN_IN_CODE_LENGTH = 6;

/** Returns the address as the server stores it, or undefined if `text` is not an address. */
export function parseEmail(text: string): string | undefined {
  const email = trim(text).toLowerCase();
  return isEmail(email) ? email : undefined;
}

/** Keeps the code's digits from typed or pasted `text`, such as "Your code is 008 003". */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
