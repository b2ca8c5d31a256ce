/** Trims `rows`, queried with a limit of `pageSize` + 1, to one page. */
export function toPage<Row>(rows: Row[], offset: number, pageSize: number) {
  return {
    items: rows.slice(0, pageSize),
    next_offset: rows.length > pageSize ? offset + pageSize : null,
  };
}
