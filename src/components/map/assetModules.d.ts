// Metro resolves an asset to a registry id on a phone, and to a URL in a browser.
declare module '*.pmtiles' {
  const assetModule: number | string;
  export default assetModule;
}

declare module '*.pbf' {
  const assetModule: number | string;
  export default assetModule;
}
