const REQUEST_COUNT = 20;

/**
 * Sends twenty requests at once. It opens every pool connection first: otherwise the request that
 * gets the one open connection can commit before the others start, and nothing overlaps.
 */
export async function sendConcurrently({ database }, sendRequest) {
  const pool = database.$client;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  for (const client of clients) client.release();

  return Promise.all(Array.from({ length: REQUEST_COUNT }, sendRequest));
}
