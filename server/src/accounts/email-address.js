import { domainToASCII, domainToUnicode } from 'node:url';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';

const DOMAIN_PATTERN = /(?<=@)[^@/\\?#]+$/;

/**
 * Returns the stored form of an address: lower case, with an international domain in Punycode.
 * Many mail servers cannot deliver to a local part beyond ASCII, so its owner could never reset a
 * password.
 */
export function parseEmailAddress(text) {
  const address = text.trim().toLowerCase().replace(DOMAIN_PATTERN, domainToASCII);
  if (/^[^@]*\P{ASCII}.*@/u.test(address)) {
    throw new ApiError(422, 'unsupported_email', 'email must have only ASCII before the @.');
  }
  if (!z.regexes.html5Email.test(address) || /^\.|\.\.|\.@/.test(address)) {
    throw new ApiError(400, 'invalid_request', 'email is not an email address.');
  }
  return address;
}

/** The stored `address` as its owner writes it. */
export function formatEmailAddress(address) {
  return address.replace(DOMAIN_PATTERN, (domain) => domainToUnicode(domain) || domain);
}
