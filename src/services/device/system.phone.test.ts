import {eventually} from '../../store/background/testing/eventually';
import {setUpPhone} from '../../store/background/testing/phone';

const DHUHR = '2027-01-14/dhuhr';

describe.each(['android', 'ios'])('when an %s phone changes its zone', os => {
  test('times stay the place’s and say so, and no reminder moves', async () => {
    const {phone, app} = await setUpPhone(os);
    const screen = app.show();
    const dhuhr = () => phone.snapshot.days[0].prayers[1];
    await eventually(() => expect(dhuhr().detail).toBe('Calculated'));
    await eventually(() =>
      expect(phone.notifications.timeOf(DHUHR)).toBe(dhuhr().adhan),
    );
    const {time, adhan} = dhuhr();
    expect(screen.queryByText(/Berlin time/)).toBeNull();

    phone.moveTo('background');
    phone.timeZone = 'Asia/Tokyo';
    phone.moveTo('active');

    await eventually(() => screen.getAllByText(/Berlin time/));
    await eventually(() =>
      expect(dhuhr()).toMatchObject({time, detail: 'Calculated · Berlin time'}),
    );
    expect(phone.notifications.timeOf(DHUHR)).toBe(adhan);
  });
});
