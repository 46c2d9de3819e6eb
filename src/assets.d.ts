/// <reference types="nativewind/types" />

declare module '*.css';

/** Metro resolves an imported asset to its id in the asset registry. */
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
