declare module '*.sql' {
  const sqlText: string;
  export default sqlText;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
