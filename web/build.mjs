// Bundles each script, style sheet and image at the top of web/ under a hashed
// name, and writes the manifest through which the server finds them.
//
// Usage: node web/build.mjs [outputDirectory]
import {readFile, readdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {build} from 'esbuild';

const sourceDirectory = path.dirname(fileURLToPath(import.meta.url));
const outputDirectory = path.resolve(process.argv[2] ?? 'build/assets');

const entryPoints = (await readdir(sourceDirectory)).filter(fileName =>
  /\.(js|css|svg)$/.test(fileName),
);

const {metafile} = await build({
  absWorkingDir: sourceDirectory,
  entryPoints,
  outdir: outputDirectory,
  entryNames: '[name]-[hash]',
  assetNames: '[name]-[hash]',
  loader: {'.svg': 'copy'},
  bundle: true,
  minify: true,
  charset: 'utf8',
  metafile: true,
  // Guardians' phones often have a WebView that is years out of date.
  target: ['chrome70', 'firefox78', 'safari14.1'],
  logLevel: 'warning',
});

const manifest = {};
for (const [relativePath, output] of Object.entries(metafile.outputs)) {
  const outputPath = path.resolve(sourceDirectory, relativePath);
  const content = await readFile(outputPath);
  await writeFile(`${outputPath}.br`, brotliCompressSync(content));
  await writeFile(`${outputPath}.gz`, gzipSync(content, {level: 9}));

  const sourceName = output.entryPoint ?? Object.keys(output.inputs)[0];
  manifest[sourceName] = path.basename(outputPath);
}

await writeFile(
  path.join(outputDirectory, 'manifest.json'),
  `${JSON.stringify(manifest, null, 2)}\n`,
);
