// Metro resolves an asset import to its numeric id in the asset registry.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.db' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
