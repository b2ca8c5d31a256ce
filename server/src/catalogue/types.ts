import type pg from 'pg';
import type { Database } from '../database/connection';
import type { CellParser, CellValue } from './cells/types';
import type { ProblemLog } from './problems';

/** The tables of what a user can follow. */
export type TargetTable = 'people' | 'studios' | 'films';

export type TableName =
  | TargetTable
  | 'credits'
  | 'release_dates'
  | 'ticket_sales'
  | 're_releases'
  | 'watch_offers';

export interface ColumnSchema {
  parse: CellParser;
  /** The database column, where its name differs from the file's. */
  storedName?: string;
  /** A stored row always has a value. Implied for key columns without emptyValue. */
  isRequired?: boolean;
  /** Stored for an empty cell in place of null. */
  emptyValue?: CellValue;
  /** Combines the values of rows with one key. Without it, they must be equal. */
  aggregate?: 'union' | 'min' | 'first';
  /** Changing the value renames or moves the row. */
  isDefining?: boolean;
  removesRowIfEmpty?: boolean;
  isMediaPath?: boolean;
  /** The value is an id in this table. */
  idOf?: TargetTable;
  /** The value is a list of ids in this table. */
  idsOf?: TargetTable;
}

export interface TableSchema {
  name: TableName;
  keys: Record<string, ColumnSchema>;
  values: Record<string, ColumnSchema>;
}

export interface CsvFile {
  name: string;
  path: string;
  table: TableSchema;
}

/** A file whose rows are in its temporary staging table. */
export interface StagedFile extends CsvFile {
  /** The stored names of the non-key columns that the file has. */
  valueColumns: string[];
  hasMergeColumn: boolean;
  /** False when an error stopped the reading before the end of the file. */
  isComplete: boolean;
}

export interface ChangeCounts {
  added: number;
  updated: number;
  removed: number;
  /** Absent when no row is merged. */
  merged?: number;
  unchanged: number;
}

export interface AppliedFile {
  name: TableName;
  counts: ChangeCounts;
  /** The rows that were removed or merged, or whose defining column changed. */
  disruptedCount: number;
}

/** What the steps of one import share. */
export interface ImportRun {
  transaction: Database;
  /** The connection of `transaction`, for COPY. */
  client: pg.PoolClient;
  problems: ProblemLog;
  now: Date;
  isDryRun: boolean;
  isSnapshot: boolean;
  reportProgress(message: string): void;
}
