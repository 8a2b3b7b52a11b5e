import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The preset's Modal never calls onShow, which on a phone means that iOS refused to present it.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect } = jest.requireActual('react');

  function Modal(props: { visible: boolean; onShow?: () => void }) {
    const { visible, onShow } = props;
    useEffect(() => {
      if (visible) {
        onShow?.();
      }
    }, [visible, onShow]);
    return visible ? createElement('Modal', props) : null;
  }

  return { __esModule: true, default: Modal };
});
