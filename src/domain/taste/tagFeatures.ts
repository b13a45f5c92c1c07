interface ResolvedTag {
  id: string;
  label: string;
}

/** Returns undefined for a deleted tag, and one canonical tag for all duplicates of a label. */
export type TagResolver = (tagId: string) => ResolvedTag | undefined;

/** Returns the labels of the distinct tags among `tagIds`, by feature key. */
export function getTagFeatures(
  tagIds: readonly string[],
  resolveTag: TagResolver,
): Map<string, string> {
  const labelsByKey = new Map<string, string>();
  for (const tagId of tagIds) {
    const tag = resolveTag(tagId);
    if (tag) labelsByKey.set(`tag:${tag.id}`, tag.label);
  }
  return labelsByKey;
}
