import { PACKAGE_FOLDER, renderLibrary } from './render-library';

const rendered = await renderLibrary(PACKAGE_FOLDER);
console.log(`The library sounds are ${rendered ? 'rendered' : 'up to date'}.`);
