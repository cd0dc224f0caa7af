import library from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {GLYPHS} from './glyphs';

test('each icon has the code point that the font gives it', () => {
  expect(library).toMatchObject(GLYPHS);
});
