import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useBackButton } from './useBackButton';

function pressBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid('useBackButton', () => {
  it('calls the onPress of the latest render', () => {
    const onPress = jest.fn();
    renderHook(useBackButton, { initialProps: jest.fn() }).rerender(onPress);

    pressBack();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('keeps Back with a sheet when the screen under it renders again', () => {
    const calls = [];
    const screen = renderHook(() => useBackButton(() => calls.push('screen')));
    renderHook(() => useBackButton(() => calls.push('sheet')));
    screen.rerender();

    pressBack();

    expect(calls).toEqual(['sheet']);
  });

  it('returns Back to the screen once the sheet passes no onPress', () => {
    const onScreenPress = jest.fn();
    renderHook(useBackButton, { initialProps: onScreenPress });
    renderHook(useBackButton, { initialProps: jest.fn() }).rerender(undefined);

    pressBack();

    expect(onScreenPress).toHaveBeenCalledTimes(1);
  });
});
