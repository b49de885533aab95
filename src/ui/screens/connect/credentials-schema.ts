import * as v from 'valibot';

const MAX_PASSWORD_LENGTH = 350;
const MAX_API_KEY_LENGTH = 200;

/** Whitespace, and the zero-width and direction marks that text copied from a web page carries. */
const INVISIBLE_CHARACTER_PATTERN = /[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

export const CredentialsSchema = v.object({
  environment: v.picklist(['live', 'demo']),
  username: v.pipe(
    v.string(),
    v.transform(removeInvisibleCharacters),
    v.nonEmpty('Enter your IG username.'),
    v.excludes('@', 'Use your IG username, not your email address.'),
    v.regex(
      /^[\w-]{1,30}$/,
      'An IG username has up to 30 letters, digits, hyphens or underscores.',
    ),
  ),
  // A password can contain spaces, so it is sent exactly as typed.
  password: v.pipe(
    v.string(),
    v.nonEmpty('Enter your IG password.'),
    v.maxLength(
      MAX_PASSWORD_LENGTH,
      `An IG password has at most ${MAX_PASSWORD_LENGTH} characters.`,
    ),
  ),
  apiKey: v.pipe(
    v.string(),
    v.transform(removeInvisibleCharacters),
    v.nonEmpty('Enter your API key.'),
    v.maxLength(MAX_API_KEY_LENGTH, 'That is too long for an API key. Copy only the key.'),
    v.regex(/^[\w-]*$/, 'An API key has only letters and digits. Copy it again from My IG.'),
  ),
});
