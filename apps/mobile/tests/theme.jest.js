import { app, install, quit } from './support/app';
import { find } from './support/operator';

beforeAll(install);
afterAll(quit);

test.each([
  ['dark', '#120b1e', '#e8dff5'],
  ['light', '#f6ebff', '#2a1840'],
])(
  'classes resolve to colours, fonts and px in %s',
  async (appearance, ground, ink) => {
    app.act(() => require('@/stores/app').useApp.setState({ appearance }));
    const { StyleSheet } = require('react-native');
    const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
    const screen = app.screen.root.find(
      (node) => node.type === 'View' && 'paddingLeft' in styleOf(node),
    );
    expect(styleOf(screen).backgroundColor).toBe(ground);
    expect(styleOf(await find('Try the sample show'))).toMatchObject({
      minHeight: 52,
      borderRadius: 12,
    });
    expect(styleOf(app.screen.getByText('Try the sample show'))).toMatchObject({
      color: ink,
      fontFamily: 'PixelifyBold',
      fontSize: 16,
    });
  },
);
