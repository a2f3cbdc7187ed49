import { getOptions } from '../options';

export function assertWritesAllowed() {
  if (getOptions().shouldFailWrites) throw new Error('Write refused: shouldFailWrites is true');
}
