import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createLogger } from '../lib/logger.js';
import { createErrorHandler } from './error-handler.js';
import { mountRoutes } from './mount-routes.js';
import { defineRoute } from './route.js';

function createApi(handle = ({ body }) => body) {
  const app = express().use(express.json());
  const schema = z.object({ name: z.string() });
  mountRoutes(app, {}, [
    defineRoute({ method: 'post', path: '/items/{id}', body: schema, response: schema, handle }),
  ]);
  return supertest(app.use(createErrorHandler(createLogger('silent'))));
}

describe('a declared route', () => {
  it('names the invalid field in a 400', async () => {
    const response = await createApi().post('/items/1').send({ name: 5 });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'name' }] });
  });

  it('sends errors as problem documents', async () => {
    const response = await createApi().post('/items/1');

    expect(response.type).toBe('application/problem+json');
  });

  it.each(['a\0b', '\ud800'])('rejects %j, which PostgreSQL cannot store', async name => {
    const response = await createApi().post('/items/1').send({ name });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'name' }] });
  });

  it('answers 400 to malformed JSON', async () => {
    const response = await createApi().post('/items/1').type('json').send('{"name":');

    expect(response.body).toMatchObject({ status: 400, code: 'malformed_request' });
  });

  it('answers 400 to a malformed percent-encoding', async () => {
    const response = await createApi().post('/items/%E0').send({ name: 'a' });

    expect(response.body).toMatchObject({ status: 400, code: 'malformed_request' });
  });

  it('omits response properties that the schema does not declare', async () => {
    const api = createApi(() => ({ name: 'a', passwordHash: 'secret' }));

    const response = await api.post('/items/1').send({ name: 'a' });

    expect(response.body).toEqual({ name: 'a' });
  });

  it('hides the message of an unexpected error', async () => {
    const api = createApi(() => Promise.reject(new Error('secret')));

    const response = await api.post('/items/1').send({ name: 'a' });

    expect(response.body).toEqual({
      title: 'Internal Server Error',
      status: 500,
      code: 'internal_error',
      detail: 'The server failed to handle the request',
    });
  });
});
