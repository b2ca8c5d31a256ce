import {
  type Compilable,
  DummyDriver,
  type Expression,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from './connection';
import type { DB } from './tables';

export type SqlValue<Value> = Value | Expression<Value>;

export type Placeholders<Parameters> = {
  [Name in keyof Parameters]: Expression<Parameters[Name]>;
};

/** Builds subqueries and the input of `compileQuery`. It has no connection, so execute() finds nothing. */
export const queryBuilder = new Kysely<DB>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: db => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

/** Compiles a query once and returns a function that runs it. Building a large query takes longer than running it. */
export function compileQuery<Parameters extends object, Row>(
  buildQuery: (placeholders: Placeholders<Parameters>) => Compilable<Row>,
) {
  const placeholders = new Proxy({} as Placeholders<Parameters>, {
    get: (_, name) => sql.val(new Placeholder(name)),
  });
  const query = buildQuery(placeholders).compile();
  return async (db: Database, values: Parameters) => {
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder
        ? Reflect.get(values, parameter.name)
        : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}

/** As compileQuery, with the rows sent as one JSON value, which parses faster than many cells. Times are strings. */
export function compileJsonQuery<Parameters extends object, Row>(
  buildQuery: (placeholders: Placeholders<Parameters>) => Expression<Row>,
) {
  const runQuery = compileQuery((placeholders: Placeholders<Parameters>) =>
    queryBuilder.selectNoFrom(
      jsonArrayFrom(buildQuery(placeholders)).as('rows'),
    ),
  );
  return async (db: Database, values: Parameters) => {
    const [result] = await runQuery(db, values);
    return result?.rows ?? [];
  };
}
