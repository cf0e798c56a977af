declare module '*.sql' {
  const sqlText: string;
  export default sqlText;
}
