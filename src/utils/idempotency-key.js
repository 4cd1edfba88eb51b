import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

// Hermes has no `crypto.getRandomValues`, which uuid would use.
export const createIdempotencyKey = () => createUuid({ random: getRandomBytes(16) });
