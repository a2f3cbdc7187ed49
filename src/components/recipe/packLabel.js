export function getPackLabelKey({ pack, isForAllPacks }) {
  return isForAllPacks ? 'recipeDetail.allPacks' : `common.pack.${pack}`;
}
