import {eventually} from '../../store/background/testing/eventually';
import {createPhone} from '../../store/background/testing/phone';

async function useGps(os, location) {
  const phone = createPhone(os);
  phone.location = location;
  const app = await phone.open();
  const screen = app.show();
  await screen.press('button', 'Use my location');
  return screen;
}

describe.each(['android', 'ios'])('GPS on %s', os => {
  test.each([
    [null, /may not use your location/],
    ['noFix', /could not be found/],
  ])(
    'with the answer %s, says why, and a city can be chosen',
    async (location, why) => {
      const screen = await useGps(os, location);
      await eventually(() => screen.getByText(why));
      screen.type('City', 'Berlin');
      await screen.press('button', /^Berlin/);
      expect(await screen.find('button', 'Start planning')).toBeTruthy();
    },
  );

  test('with a fix, names the nearest city', async () => {
    const screen = await useGps(os, {latitude: 48.14, longitude: 11.58});
    expect(await eventually(() => screen.getByText(/Munich/))).toBeTruthy();
  });
});
