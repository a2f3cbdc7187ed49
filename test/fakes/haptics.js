export function createFakeHaptics() {
  const playedEffects = [];

  return {
    async playSelection() {
      playedEffects.push('selection');
    },
    async playSuccess() {
      playedEffects.push('success');
    },

    playedEffects,
  };
}
