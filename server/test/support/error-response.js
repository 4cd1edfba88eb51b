/** For `expect(response).toMatchObject(...)`. */
export const createErrorResponse = (status, code) => ({ status, body: { error: { code } } });
