require('./watchRenders');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// No layout runs under Jest, and a virtualised list waits for one. So scroll
// views get the window's size, and rows the height that the list guessed.
const {Dimensions, ScrollView} = require('react-native');
ScrollView.prototype.componentDidMount = function reportLayout() {
  const {width, height} = Dimensions.get('window');
  this.props.onLayout?.({nativeEvent: {layout: {x: 0, y: 0, width, height}}});
};
jest.mock('@legendapp/list/react-native', () => {
  const {createElement} = require('react');
  const real = jest.requireActual('@legendapp/list/react-native');
  const LegendList = props =>
    createElement(real.LegendList, {
      ...props,
      // Beyond this the list adds rows on a timer, which would blur render counts.
      drawDistance: 50,
      getFixedItemSize: () => props.estimatedItemSize,
    });
  return {...real, LegendList};
});

// The query cache's timers for dropping unused results must not keep Jest alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => {
    const timer = setTimeout(run, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval,
  clearInterval,
});
