// Photographs the last build of the web app, with the demo's data.
//
//   node scripts/screenshots.ts --readme
//     remakes the README's pictures in docs/images.
//   node scripts/screenshots.ts [--login NAME] [--language en] [--only REGEX] [--out FOLDER] PATH…
//     pictures each path as phone-light, phone-dark, phone-large (200% text), desktop-light and so
//     on. In a path, a list's name such as :lines or :invoices stands for its first item's id.
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { openStudio, variants } from './studio.ts';

const EMPLOYEE = '348 100 0001';
const MANAGER = 'marco@maestrale.example';

const readmePictures = [
  { name: 'home', login: EMPLOYEE, path: '/', variant: 'phone-light' },
  { name: 'usage', login: EMPLOYEE, path: '/lines/:lines/usage', variant: 'phone-dark' },
  { name: 'top-up', login: EMPLOYEE, path: '/lines/:lines/top-up', variant: 'phone-light' },
  { name: 'home', login: MANAGER, path: '/', variant: 'desktop-light' },
] as const;

const { values, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    readme: { type: 'boolean' },
    login: { type: 'string' },
    language: { type: 'string', default: 'it' },
    only: { type: 'string', default: '' },
    out: { type: 'string', default: 'test-results/screenshots' },
  },
});

await using studio = await openStudio();

if (values.readme) {
  for (const { name, login, path, variant } of readmePictures) {
    const visitor = await studio.admit(login, 'en');
    await visitor.open(path);
    await visitor.photograph(variant, join(import.meta.dirname, '../docs/images', name));
  }
} else {
  const visitor = await studio.admit(values.login, values.language);
  for (const path of paths) {
    await visitor.open(path);
    const name =
      path
        .slice(1)
        .replace(/\/:[\w-]+/g, '-one')
        .replace(/\W+/g, '-') || 'home';
    for (const variant of variants.filter((each) => each.match(values.only))) {
      await visitor.photograph(variant, join(values.out, name), { whole: true });
    }
  }
}
