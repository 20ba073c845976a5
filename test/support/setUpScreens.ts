// react-native-gesture-handler reads a deprecated export on import. The warning
// prints once for each test file, so it is triggered here, silently.
const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
require('react-native-gesture-handler');
warn.mockRestore();
