import { domainToASCII, domainToUnicode } from 'node:url';
import { z } from 'zod';
import { API_SCHEMAS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';

const DOMAIN_PATTERN = /(?<=@)[^@/\\?#]+$/;

const createAddressError = () =>
  new ApiError(400, 'invalid_request', 'email is not an email address.');

/**
 * Returns the stored form of an address: lower case, with an international domain in Punycode.
 * Many mail servers cannot deliver to a local part beyond ASCII, so its owner could never reset a
 * password.
 */
export function parseEmailAddress(text) {
  if (text.length > API_SCHEMAS.Email.maxLength) throw createAddressError();
  const address = text.trim().toLowerCase().replace(DOMAIN_PATTERN, domainToASCII);
  if (/^[^@]*\P{ASCII}.*@/u.test(address)) {
    throw new ApiError(422, 'unsupported_email', 'email must have only ASCII before the @.');
  }
  if (!z.regexes.html5Email.test(address)) throw createAddressError();
  return address;
}

/** Also refuses a misplaced dot before the @, which an address stored in format 1 can have. */
export function parseNewEmailAddress(text) {
  const address = parseEmailAddress(text);
  if (/^\.|\.\.|\.@/.test(address)) throw createAddressError();
  return address;
}

/** The stored `address` as its owner writes it. */
export function formatEmailAddress(address) {
  return address.replace(DOMAIN_PATTERN, (domain) => domainToUnicode(domain) || domain);
}
