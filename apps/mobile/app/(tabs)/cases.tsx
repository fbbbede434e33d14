export { CasesScreen as default } from '../../src/features/cases/cases-screen';
