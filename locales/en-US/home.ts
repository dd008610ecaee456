export const home = {
  featuredToday: 'Featured today',
} as const;
