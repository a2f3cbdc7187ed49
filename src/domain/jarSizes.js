/** In ascending order of volume. */
export const JAR_SIZES = ['halfPint', 'pint', 'quart'];

/** Returns the next larger size among `testedSizes`, whose full time also covers `jarSize`. */
export function findLargerJarSize(jarSize, testedSizes) {
  return JAR_SIZES.slice(JAR_SIZES.indexOf(jarSize) + 1).find((size) => testedSizes.includes(size));
}
