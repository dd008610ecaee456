/** Reads `4.5` or `4,5`. Returns null for anything else. Not for numbers with digit grouping. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i.test(normalizedText)
    ? Number(normalizedText)
    : null;
}
