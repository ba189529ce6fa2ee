import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const PERMISSION_DENIED_CODE = 1;

async function requestAndroidPermission() {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export const location = {
  async getCurrentPosition() {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !(await requestAndroidPermission())) {
      return null;
    }
    // On Android the library would also ask for the precise location, which the app does not need.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        ({ code, message }) =>
          code === PERMISSION_DENIED_CODE ? resolve(null) : reject(new Error(message)),
        { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 },
      );
    });
  },
};
