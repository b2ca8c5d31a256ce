import { hash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string) {
  return hash('sha256', token, 'buffer');
}
