/** On the web, Metro turns a sound into its address. */
declare module '*.wav' {
  const url: string;
  export default url;
}
