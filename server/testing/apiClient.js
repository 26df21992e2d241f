import supertest from 'supertest';

/** Returns supertest calls that carry `token`. `get` takes a query, and the others a JSON body. */
export function createApiClient(url, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createRequest = (method, path) => supertest(url)[method](path).set(headers);

  return {
    token,
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path, body) => createRequest('delete', path).send(body),
  };
}

/** Awaits a call that must succeed, and returns the response body. */
export async function getBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(`${request.method} ${request.url} gave ${response.status}: ${response.text}`);
  }
  return response.body;
}
