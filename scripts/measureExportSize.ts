/** Prints the size of the production Android export: Hermes bytecode plus assets. */
import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/size';
const TARGET_MEGABYTES = 8;

function measureMegabytes(subdirectory: string): number {
  const directory = path.join(OUTPUT_DIRECTORY, subdirectory);
  const entries = readdirSync(directory, { recursive: true, withFileTypes: true });
  const sizes = entries
    .filter((entry) => entry.isFile())
    .map((file) => statSync(path.join(file.parentPath, file.name)).size);
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

execSync(`expo export --platform android --output-dir ${OUTPUT_DIRECTORY}`, {
  // Without an address, the minifier drops the code after the entry point's check.
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});

const bytecodeMegabytes = measureMegabytes('_expo');
const assetMegabytes = measureMegabytes('assets');
console.log(
  `Android export: ${(bytecodeMegabytes + assetMegabytes).toFixed(2)} MB ` +
    `(bytecode ${bytecodeMegabytes.toFixed(2)}, assets ${assetMegabytes.toFixed(2)}; ` +
    `target: at most ${TARGET_MEGABYTES})`,
);
