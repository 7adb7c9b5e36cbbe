import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // Left on, NetInfo polls a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
