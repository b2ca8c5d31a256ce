export type CellValue = string | number | boolean | string[] | null;

/** Converts the trimmed, non-empty `text` of a cell, or throws a CellError. */
export type CellParser = (text: string, delimiter: string) => CellValue;

/** Its message completes a sentence that starts with the cell's text. */
export class CellError extends Error {}

/** The cell's row is skipped with a warning, and the import goes on. */
export class SkippedRowError extends CellError {}
