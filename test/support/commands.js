import { spawnSync } from 'node:child_process';

/** Returns `test`, or `test.skip` if one of `commands` is not installed. */
export function testWithCommands(...commands) {
  const areInstalled = commands.every((command) => !spawnSync(command, ['-version']).error);
  return areInstalled ? test : test.skip;
}
