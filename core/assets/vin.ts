// The check digit of a modern 17-character VIN. Older and foreign numbers have none, so a miss is only a hint.
const LETTER_VALUES = "12345678-12345-7-923456789";
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

export function looksMistyped(identifier: string): boolean {
  const vin = identifier.trim().toUpperCase();
  if (!/^[A-Z0-9]{17}$/.test(vin)) return false;
  const sum = WEIGHTS.reduce((total, weight, index) => {
    const character = vin.charAt(index);
    const value = /\d/.test(character) ? character : LETTER_VALUES[character.charCodeAt(0) - 65];
    return total + weight * Number(value);
  }, 0);
  return "0123456789X"[sum % 11] !== vin[8];
}
