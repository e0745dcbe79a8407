import * as Location from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 200,
  // The dialog would offer Google's network location, which uses the internet.
  mayShowUserSettingsDialog: false,
};

export function createLocation() {
  return {
    async hasPermission({ shouldPrompt }) {
      const current = await Location.getForegroundPermissionsAsync();
      if (current.granted || !shouldPrompt || !current.canAskAgain) return current.granted;
      return (await Location.requestForegroundPermissionsAsync()).granted;
    },
    /** Reports `{ speed, heading, altitude }`, never the position. Resolves with a stop function. */
    async watchPosition(listener) {
      if (!(await Location.hasServicesEnabledAsync()))
        throw new Error('Location services are disabled');
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        ({ coords: { speed, heading, altitude } }) => listener({ speed, heading, altitude }),
      );
      return () => subscription.remove();
    },
  };
}
