import { CHECKS_2_TO_10 } from './support/acceptance-checks';
import { install, quit } from './support/app';

const network = jest.fn(() => {
  throw new TypeError('Network request failed');
});

beforeEach(() => {
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket'])
    Object.defineProperty(globalThis, name, {
      value: network,
      configurable: true,
      writable: true,
    });
  return install();
});
afterEach(quit);

describe('12. Offline', () => {
  test.each(CHECKS_2_TO_10)('%s', async (_title, check) => {
    await check();
    expect(network).not.toHaveBeenCalled();
  });
});
