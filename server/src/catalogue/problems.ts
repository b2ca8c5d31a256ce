import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';
import pg from 'pg';
import { MAX_PROBLEMS_PER_FILE } from './limits';

export interface Problem {
  file: string;
  line?: number;
  column?: string;
  cause: string;
}

export function quoteValue(value: string) {
  return JSON.stringify(truncate(value, { length: 80 }));
}

export function formatProblem({ file, line, column, cause }: Problem) {
  const location = [file, line && `line ${line}`, column && `column ${column}`];
  return `${location.filter(Boolean).join(', ')}: ${cause}`;
}

/** The directory's content is invalid, so importing it again would fail again. */
export class InvalidCatalogueError extends Error {
  constructor(
    readonly errors: Problem[],
    readonly warnings: Problem[],
  ) {
    super(
      [
        'Nothing was imported.',
        ...errors.map(error => `Error: ${formatProblem(error)}`),
        ...warnings.map(warning => `Warning: ${formatProblem(warning)}`),
      ].join('\n'),
    );
  }
}

/** SQLSTATE classes: cardinality violation, data exception, constraint violation, limit exceeded. */
const CONTENT_ERROR_CLASSES = /^(21|22|23|54)/;

/** Whether PostgreSQL refused the data itself, so that a retry would fail again. */
export function isContentError(error: unknown): error is pg.DatabaseError {
  return (
    error instanceof pg.DatabaseError &&
    CONTENT_ERROR_CLASSES.test(error.code ?? '')
  );
}

/** Keyed by top-level name, so that all of media/ shares one limit. */
type ProblemsByFile = Map<string, Problem[]>;

function addProblem(
  problemsByFile: ProblemsByFile,
  problem: Problem,
  severity: 'error' | 'warning',
) {
  const [file = ''] = problem.file.split('/');
  const problems = problemsByFile.get(file) ?? [];
  problemsByFile.set(file, problems);
  if (problems.length < MAX_PROBLEMS_PER_FILE) {
    problems.push(problem);
  } else if (problems.length === MAX_PROBLEMS_PER_FILE) {
    const cause = `only the first ${MAX_PROBLEMS_PER_FILE} ${severity}s are listed`;
    problems.push({ file, cause });
  }
}

function listProblems(problemsByFile: ProblemsByFile) {
  return [...problemsByFile.values()].flatMap(problems =>
    sortBy(problems, 'line'),
  );
}

/** Collects the errors and warnings of one import, so that they are reported together. */
export class ProblemLog {
  private readonly errorsByFile: ProblemsByFile = new Map();
  private readonly warningsByFile: ProblemsByFile = new Map();

  get hasErrors() {
    return this.errorsByFile.size > 0;
  }

  get warnings() {
    return listProblems(this.warningsByFile);
  }

  isFull(file: string) {
    return (this.errorsByFile.get(file)?.length ?? 0) > MAX_PROBLEMS_PER_FILE;
  }

  addError(error: Problem) {
    addProblem(this.errorsByFile, error, 'error');
  }

  addWarning(warning: Problem) {
    addProblem(this.warningsByFile, warning, 'warning');
  }

  throwIfInvalid() {
    if (!this.hasErrors) return;
    throw new InvalidCatalogueError(
      listProblems(this.errorsByFile),
      this.warnings,
    );
  }
}
