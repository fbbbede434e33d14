export { SelfCheckScreen as default } from '../src/features/settings/self-check-screen';
