import { ApiError } from '../http/api-error.js';

export const createInvalidReceiptError = (message) => new ApiError(422, 'invalid_receipt', message);

export const createReceiptInUseError = () =>
  new ApiError(409, 'receipt_in_use', 'The purchase belongs to another account.');

export const createStoreUnavailableError = (message) =>
  new ApiError(503, 'store_unavailable', message);
