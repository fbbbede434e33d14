export { SummaryScreen as default } from '../../../src/features/cases/summary-screen';
