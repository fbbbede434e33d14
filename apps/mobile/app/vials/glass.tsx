export { GlassScreen as default } from '../../src/features/vials/glass/glass-screen';
