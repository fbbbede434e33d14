export { LungMassScreen as default } from '../src/features/settings/lung-mass-screen';
