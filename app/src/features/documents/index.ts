export { ClassPdfButton } from './class-pdf-button';
export { MonthlyPdfButton } from './monthly-pdf-button';
export { PdfButton } from './pdf-button';
export { usePrint } from './use-print';
export { YearSummaryButton } from './year-summary-button';
