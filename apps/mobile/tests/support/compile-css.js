const { readFileSync } = require('node:fs');
const tailwind = require('@tailwindcss/postcss');
const postcss = require('postcss');
const { compile } = require('react-native-css/compiler');

const file = process.argv[2];
postcss([tailwind()])
  .process(readFileSync(file, 'utf8'), { from: file })
  .then(({ css }) =>
    process.stdout.write(JSON.stringify(compile(css, {}).stylesheet())),
  );
