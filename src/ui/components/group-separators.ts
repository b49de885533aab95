const GROUPED_NUMBER_PATTERN = /^\D*[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

export function isGroupedNumber(text: string): boolean {
  return GROUPED_NUMBER_PATTERN.test(text);
}

function countCommas(text: string): number {
  return text.split(',').length - 1;
}

/**
 * Removes the group separators of `previousText` that an edit has left in the wrong position.
 * Deleting the last digit of "4,000" would otherwise leave "4,00", which reads as 4.
 */
export function removeMisplacedSeparators(previousText: string, editedText: string): string {
  if (!isGroupedNumber(previousText) || isGroupedNumber(editedText)) return editedText;
  const hasTypedComma = countCommas(editedText) > countCommas(previousText);
  const hasPreviousComma =
    editedText.startsWith(previousText.slice(0, previousText.indexOf(',') + 1)) ||
    editedText.endsWith(previousText.slice(previousText.lastIndexOf(',')));
  return hasPreviousComma && !hasTypedComma ? editedText.replace(/,/g, '') : editedText;
}
