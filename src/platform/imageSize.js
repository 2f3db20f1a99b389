/** Returns `size` reduced to fit `maxSize`, in proportion. It never enlarges. */
export function fitSize({width, height}, maxSize) {
  const scale = Math.min(1, maxSize.width / width, maxSize.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
