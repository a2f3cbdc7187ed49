export function createFakeHaptics() {
  return { async playSelection() {}, async playSuccess() {} };
}
