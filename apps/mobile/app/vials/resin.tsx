export { ResinScreen as default } from '../../src/features/vials/resin/resin-screen';
