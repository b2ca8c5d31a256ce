import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';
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

/** Collects the errors and warnings of one import, so that they are reported together. */
export class ProblemLog {
  readonly warnings: Problem[] = [];
  // Keyed by top-level name, so that all of media/ shares one limit.
  private readonly errorsByFile = new Map<string, Problem[]>();

  get hasErrors() {
    return this.errorsByFile.size > 0;
  }

  isFull(file: string) {
    return (this.errorsByFile.get(file)?.length ?? 0) > MAX_PROBLEMS_PER_FILE;
  }

  addError(error: Problem) {
    const [file = ''] = error.file.split('/');
    if (this.isFull(file)) return;
    const errors = this.errorsByFile.get(file) ?? [];
    this.errorsByFile.set(file, errors);
    const cause = `only the first ${MAX_PROBLEMS_PER_FILE} errors are listed`;
    errors.push(
      errors.length < MAX_PROBLEMS_PER_FILE ? error : { file, cause },
    );
  }

  addWarning(warning: Problem) {
    this.warnings.push(warning);
  }

  throwIfInvalid() {
    if (!this.hasErrors) return;
    const errors = [...this.errorsByFile.values()].flatMap(fileErrors =>
      sortBy(fileErrors, 'line'),
    );
    throw new InvalidCatalogueError(errors, this.warnings);
  }
}
