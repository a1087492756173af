/** Returns every row of every table, the job queue included, as one string. */
export async function dumpDatabase({ database }) {
  const { rows: tables } = await database.$client.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const dumps = [];
  for (const { name } of tables) {
    const { rows } = await database.$client.query(`select * from ${name}`);
    dumps.push(`${name}: ${JSON.stringify(rows)}`);
  }
  return dumps.join('\n');
}
