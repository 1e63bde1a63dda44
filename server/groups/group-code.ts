import {randomInt} from 'node:crypto';
import {GROUP_CODE_ALPHABET, GROUP_CODE_LENGTH} from '../../models';

/** Never issued, so that it always gives "Code not found". */
const RESERVED_CODE = 'ZZZZZZ';

export function generateGroupCode(
  getRandomIndex: (length: number) => number = randomInt,
): string {
  const code = Array.from(
    {length: GROUP_CODE_LENGTH},
    () => GROUP_CODE_ALPHABET[getRandomIndex(GROUP_CODE_ALPHABET.length)],
  ).join('');
  return code === RESERVED_CODE ? generateGroupCode(getRandomIndex) : code;
}
