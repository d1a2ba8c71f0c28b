// Metro turns an imported asset into the number under which it is registered.
declare module '*.db' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
