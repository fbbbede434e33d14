export { TerritoryScreen as default } from '../../src/features/territory/territory-screen';
