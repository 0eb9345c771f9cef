export { ExportScreen } from './export-screen';
export { useRecordItems } from './use-record-items';
