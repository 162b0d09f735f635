/** Every row that the product stores, jobs included, as text. */
export async function dumpDatabase({ context: { pool } }) {
  const { rows } = await pool.query(`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '') as rows
    from pg_tables where schemaname in ('public', 'pgboss')
  `);
  return rows.map((table) => table.rows).join('\n');
}
