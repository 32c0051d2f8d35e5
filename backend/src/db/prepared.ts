import type { Compilable, CompiledQuery } from 'kysely';
import type { Queries } from './schema';

/**
 * For the few queries on every request's path, where building the SQL costs more than running it.
 * `build` runs once, with stand-ins for its values, so it may only pass them on to Kysely.
 */
export function prepared<Values extends object, Row>(
  build: (db: Queries, values: Values) => Compilable<Row>,
): (db: Queries, values: Values) => Promise<Row[]> {
  // SQL differs by dialect, and a transaction shares its database's adapter.
  const compiledByAdapter = new WeakMap<object, CompiledQuery<Row>>();
  const marker = '\0';

  function compile(db: Queries, values: Values): CompiledQuery<Row> {
    const { adapter } = db.getExecutor();
    let compiled = compiledByAdapter.get(adapter);
    if (!compiled) {
      const standIns = Object.fromEntries(Object.keys(values).map((name) => [name, marker + name]));
      compiled = build(db, standIns as Values).compile();
      compiledByAdapter.set(adapter, compiled);
    }
    return compiled;
  }

  return async (db, values) => {
    const compiled = compile(db, values);
    const parameters = compiled.parameters.map((parameter) =>
      typeof parameter === 'string' && parameter.startsWith(marker)
        ? values[parameter.slice(1) as keyof Values]
        : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}
