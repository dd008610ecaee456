/** HSL hues in degrees. Yellows and limes are excluded, since they look brown at low lightness. */
const HUES = [350, 12, 28, 160, 185, 212, 240, 272, 318];

/** Derives the hue from the leading digits of `communityId`, so that it survives a renaming. */
export function getCommunityColors(communityId: string) {
  const hue = HUES[Number.parseInt(communityId, 16) % HUES.length];
  return {
    light: `hsl(${hue}, 90%, 88%)`,
    medium: `hsl(${hue}, 56%, 56%)`,
    dark: `hsl(${hue}, 52%, 19%)`,
  };
}

export function getCommunityInitial(name: string): string {
  const [firstCharacter = ''] = name;
  return firstCharacter.toUpperCase();
}
