export { FormulasScreen as default } from '../src/features/reference/formulas-screen';
