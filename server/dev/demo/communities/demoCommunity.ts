export interface DemoCommunity {
  name: string;
  description: string;
  /** The role of the member test login. Omit if it does not belong. */
  testLoginRole?: 'owner' | 'member';
  /** The oldest first. The owner writes the first one. */
  posts: [body: string, titleSlug?: string][];
}
