/**
 * The server sets this header on every API response. A proxy or a captive portal can answer with any
 * status and body, so the app treats a response without it as a network failure.
 */
export const API_RESPONSE_HEADER = 'hourwell-api';

export function assertApiResponse(headerNames) {
  if (!headerNames.some(name => name.toLowerCase() === API_RESPONSE_HEADER)) {
    throw new Error(`The response has no ${API_RESPONSE_HEADER} header.`);
  }
}
