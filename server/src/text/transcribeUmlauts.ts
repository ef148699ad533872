/** "München" gives "Muenchen", as it is typed on a keyboard without umlauts. */
export function transcribeUmlauts(text: string): string {
  return text
    .normalize('NFD')
    .replace(/([aou])\u0308/gi, '$1e')
    .normalize('NFC');
}
