import { test } from './app-fixture';
import { openScreenState, SCREEN_STATES } from './screen-states';

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(name, async ({ app }, { project }) => {
    await openScreenState(app, state);
    await app.page.screenshot({ path: `${project.name.replace('-', '/')}/${name}.png` });
  });
}
