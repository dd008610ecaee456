/** Reads `4.5` or `4,5`. Returns null for anything else. Not for numbers with digit grouping. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
