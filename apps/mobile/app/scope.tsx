export { ScopeScreen as default } from '../src/features/reference/scope-screen';
