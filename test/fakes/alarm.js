export function createFakeAlarm() {
  let isPlaying = false;

  return {
    async start() {
      isPlaying = true;
    },
    async stop() {
      isPlaying = false;
    },

    isPlaying: () => isPlaying,
  };
}
