declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module 'pdf-lib/dist/pdf-lib.min.js' {
  export * from 'pdf-lib';
}

declare module '*.css';
