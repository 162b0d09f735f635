// Writes a Brotli and a gzip copy beside each text file of a web build, for the server to send.
import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder of the build.');

const names = await Array.fromAsync(glob('**/*.{js,mjs,css,html,json,svg}', { cwd: folder }));
await Promise.all(
  names.map(async (name) => {
    const path = join(folder, name);
    const content = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
    await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  }),
);
