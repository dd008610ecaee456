/** Joins the non-empty `parts` of a metadata line: "2002 · Crime · 2h 10m". */
export function joinMetadata(parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
