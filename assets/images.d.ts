declare module '*.webp' {
  /** The id that Metro assigns to the bundled file. */
  const assetId: number;
  export default assetId;
}
