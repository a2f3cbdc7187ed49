// Exports the Android bundle and prints its size and each package's share of its instructions.
const { decodedMappings, TraceMap } = require('@jridgewell/trace-mapping');
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const LISTED_PACKAGE_COUNT = 20;

/** Runs `expo export` and returns the path of the Hermes bytecode file. */
function exportBundle(outputDirectory, extraArguments = []) {
  const exportArguments = ['export', '--platform', 'android', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [
    require.resolve('expo/bin/cli'),
    ...exportArguments,
    ...extraArguments,
  ]);
  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json')));
  return path.join(outputDirectory, fileMetadata.android.bundle);
}

function getPackageName(sourcePath) {
  if (!sourcePath) return '(unmapped)';
  return sourcePath.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? '(app)';
}

/** A Hermes source map has one line, whose columns are byte offsets into the instructions. */
function sumBytesByPackage(sourceMapPath) {
  const sourceMap = new TraceMap(readFileSync(sourceMapPath, 'utf8'));
  const [segments] = decodedMappings(sourceMap);
  const bytesByPackage = new Map();
  segments.slice(0, -1).forEach(([offset, sourceIndex], index) => {
    const [nextOffset] = segments[index + 1];
    const name = getPackageName(sourceMap.sources[sourceIndex]);
    bytesByPackage.set(name, (bytesByPackage.get(name) ?? 0) + nextOffset - offset);
  });
  return [...bytesByPackage]
    .map(([name, byteCount]) => ({ name, byteCount }))
    .sort((first, second) => second.byteCount - first.byteCount);
}

const sumBytes = (rows) => rows.reduce((sum, { byteCount }) => sum + byteCount, 0);

function printTable(title, rows) {
  const totalBytes = sumBytes(rows);
  console.log(`\n${title}: ${totalBytes.toLocaleString('en-US')} bytes`);
  for (const { name, byteCount } of rows) {
    const size = `${Math.round(byteCount / 1000)} KB`;
    const share = `${((100 * byteCount) / totalBytes).toFixed(1)}%`;
    console.log(`${size.padStart(9)}${share.padStart(7)}  ${name}`);
  }
}

const plainBundlePath = exportBundle('dist/plain');
const mappedBundlePath = exportBundle('dist/mapped', ['--source-maps']);
const plainBytes = statSync(plainBundlePath).size;
const mappedBytes = statSync(mappedBundlePath).size;
const packages = sumBytesByPackage(`${mappedBundlePath}.map`);

printTable('Android Hermes bytecode', [
  { name: 'Instructions', byteCount: sumBytes(packages) },
  { name: 'Strings, literals and function headers', byteCount: mappedBytes - sumBytes(packages) },
  { name: 'Debug information, which --source-maps removes', byteCount: plainBytes - mappedBytes },
]);
printTable('Instructions by package', [
  ...packages.slice(0, LISTED_PACKAGE_COUNT),
  { name: '(other packages)', byteCount: sumBytes(packages.slice(LISTED_PACKAGE_COUNT)) },
]);
