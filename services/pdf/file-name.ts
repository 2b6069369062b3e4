const MAX_PART_LENGTH = 30;

/** Joins the parts with hyphens, keeping only letters and digits: "Ruiz-Ana-2027-01-07.pdf". */
export function buildPdfFileName(parts: string[]): string {
  const words = parts.flatMap(
    (part) =>
      [...part.normalize('NFC')]
        .slice(0, MAX_PART_LENGTH)
        .join('')
        .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
  );
  return `${words.join('-')}.pdf`;
}
