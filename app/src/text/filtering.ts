import deburr from 'lodash/deburr';

function normalizeText(text: string) {
  return deburr(text)
    .toLowerCase()
    .replace(/['’.,:!?-]/g, '');
}

/** Keeps the entries whose name contains every word of `query`. */
export function filterByName<Entry>(
  entries: Entry[],
  query: string,
  getName: (entry: Entry) => string,
) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(entry => {
    const name = normalizeText(getName(entry));
    return words.every(word => name.includes(word));
  });
}
