import {setUpPhone} from '../../store/background/testing/phone';

const INVITE = 'https://planner.example/join/abcdefghijklmnopqrstuv';

describe.each(['android', 'ios'])('on %s', os => {
  test.each([
    [INVITE, 'Join a project'],
    ['prayerdayplanner://ibadat', 'Ibadat'],
  ])('%s launches the app on its screen', async (link, heading) => {
    const {phone} = await setUpPhone(os);
    await phone.kill();
    const screen = (await phone.open()).show(link);
    expect(await screen.find('heading', heading)).toBeTruthy();
  });

  test('so it does after a start in the background, and a later link is followed', async () => {
    const {phone} = await setUpPhone(os);
    await phone.kill();
    phone.start('background');
    await require('../../store/launch').launch();

    const screen = (await phone.open()).show(INVITE);
    expect(await screen.find('heading', 'Join a project')).toBeTruthy();
    phone.emit('url', {url: 'prayerdayplanner://projects'});
    expect(await screen.find('heading', 'Projects')).toBeTruthy();
  });
});
