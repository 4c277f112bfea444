import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_PATTERN = 'xxxx-xxxx-xxxx-xxxx-xxxx';

/** For random secrets, which are too long to guess and so need no slow hash. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newRecoveryCode(): string {
  return CODE_PATTERN.replace(/x/g, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
}

/** Forgives what copying by hand changes: case, spacing and look-alike letters. */
export function recoveryCodeDigest(code: string): string {
  return digest(code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'));
}
