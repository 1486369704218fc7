declare module 'exceljs/dist/exceljs.bare.min.js' {
  export { Workbook } from 'exceljs';
}
