export { LearnScreen as default } from '../../src/features/tutorial/learn-screen';
