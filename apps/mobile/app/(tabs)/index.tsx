export { CalculateScreen as default } from '../../src/features/calculate/calculate-screen';
