// Fails if an exported iOS or Android bundle contains a module from dev/, test/ or e2e/.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const NON_SHIPPING_MODULE = /^\/(dev|test|e2e)\/|\.test\.tsx?$/;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);

  assert.ok(sources.includes('/src/App.tsx'), `The source map of ${bundle} lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => NON_SHIPPING_MODULE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
