export function createFakeLinking() {
  const openedUrls = [];
  let hasOpenedSystemSettings = false;

  return {
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSystemSettings() {
      hasOpenedSystemSettings = true;
    },

    openedUrls,
    hasOpenedSystemSettings: () => hasOpenedSystemSettings,
  };
}
