export function createFakeSplash() {
  let isVisible = true;

  return {
    hide() {
      isVisible = false;
    },

    isVisible: () => isVisible,
  };
}
