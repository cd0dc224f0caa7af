import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {FIX_OPTIONS, type LocationResult} from './locationResult';

async function mayLocate(): Promise<boolean> {
  const answer =
    Platform.OS === 'ios'
      ? await Geolocation.requestAuthorization('whenInUse')
      : await PermissionsAndroid.request(
          'android.permission.ACCESS_COARSE_LOCATION',
        );
  return answer === 'granted';
}

export async function locateDevice(): Promise<LocationResult> {
  if (!(await mayLocate())) {
    return 'denied';
  }
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve('unavailable'),
      FIX_OPTIONS,
    ),
  );
}
