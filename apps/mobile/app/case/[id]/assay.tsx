export { AssayScreen as default } from '../../../src/features/assay/assay-screen';
