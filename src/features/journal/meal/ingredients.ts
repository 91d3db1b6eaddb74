/** Appends the ingredients in `text`, split at commas, semicolons and line breaks, without repeats. */
export function addIngredients(ingredients: readonly string[], text: string): string[] {
  const result = [...ingredients];
  for (const part of text.split(/[,;\n]/)) {
    const name = part.trim();
    const isRepeat = result.some((existing) => existing.toLowerCase() === name.toLowerCase());
    if (name && !isRepeat) result.push(name);
  }
  return result;
}
