// Shared by all instances, so that two fake phones in one test never create the same id.
let uuidCount = 0;

export function createFakeIds() {
  return {
    createUuid() {
      uuidCount += 1;
      return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
    },
  };
}
