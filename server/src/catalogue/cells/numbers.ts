import { CellError, type CellParser } from './types';

// Each accepts its own decimal separator, and any other one between groups of three digits.
const DECIMAL_POINT_NUMBER = /^-?(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d+)?$/;
const DECIMAL_COMMA_NUMBER = /^-?(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d+)?$/;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e[+-]?\d+$/i;

/** Returns the values `text` can mean: with a decimal point, then with a decimal comma. */
function listCandidates(text: string) {
  if (/^\d+$/.test(text)) return [Number(text)];
  if (SCIENTIFIC_NUMBER.test(text)) return [Number(text.replace(',', '.'))];
  return [
    DECIMAL_POINT_NUMBER.test(text) ? text.replace(/[^\d.-]/g, '') : NaN,
    DECIMAL_COMMA_NUMBER.test(text)
      ? text.replace(/[^\d,-]/g, '').replace(',', '.')
      : NaN,
  ].map(Number);
}

export function createIntegerParser(min: number, max: number): CellParser {
  return text => {
    const candidates = listCandidates(text).filter(
      value => Number.isInteger(value) && value >= min && value <= max,
    );
    if (candidates.length === 0) {
      throw new CellError(`is not a whole number from ${min} to ${max}`);
    }
    // In a column of whole numbers, 1,000 and 1.000 are a thousand.
    return Math.max(...candidates);
  };
}

export function createDecimalParser(min: number, max: number): CellParser {
  return (text, delimiter) => {
    const [value, decimalCommaValue] = new Set(
      listCandidates(text).filter(value => value >= min && value <= max),
    );
    if (value === undefined) {
      throw new CellError(`is not a number from ${min} to ${max}`);
    }
    if (decimalCommaValue === undefined || text.includes('.')) return value;
    // Spreadsheets delimit with semicolons where the comma is the decimal separator.
    if (delimiter === ';') return decimalCommaValue;
    throw new CellError(`is ambiguous; write ${value} or ${decimalCommaValue}`);
  };
}
